import type { LucideIcon } from 'lucide-react-native';
import type { ComponentProps } from 'react';

interface ButtonProps extends ComponentProps<'button'> {
  variant?: 'primary' | 'secondary' | 'danger';
  icon?: LucideIcon;
}

export function Button({ variant = 'secondary', icon: Icon, children, ...props }: ButtonProps) {
  return (
    <button type="button" className="button" data-variant={variant} {...props}>
      {Icon && <Icon size={16} />}
      {children}
    </button>
  );
}
