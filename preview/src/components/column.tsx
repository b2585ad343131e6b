import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

interface ColumnProps {
  title: string;
  icon: LucideIcon;
  action?: ReactNode;
  children: ReactNode;
}

export function Column({ title, icon: Icon, action, children }: ColumnProps) {
  return (
    <section className="column" aria-label={title}>
      <header>
        <Icon size={20} />
        <h2>{title}</h2>
        {action}
      </header>
      {children}
    </section>
  );
}
