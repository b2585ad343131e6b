import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Button } from './button.tsx';

interface DialogProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

function openModal(dialog: HTMLDialogElement | null) {
  dialog?.showModal();
}

export function Dialog({ title, onClose, children }: DialogProps) {
  return (
    <dialog ref={openModal} aria-label={title} onClose={onClose}>
      <header>
        <h2>{title}</h2>
        <Button icon={X} aria-label="Close" onClick={onClose} />
      </header>
      {children}
    </dialog>
  );
}
