import { useMutation } from '@tanstack/react-query';
import { createContext, use, useId, type ComponentProps, type ReactNode } from 'react';
import { ZodError } from 'zod';
import { ErrorNotice } from './error-notice.tsx';

const IssuesContext = createContext<ZodError['issues']>([]);

export interface FormValues {
  getText: (name: string) => string;
  /** Null for an empty field, and NaN for text that is not a number. Accepts a decimal comma. */
  getNumber: (name: string) => number | null;
}

function readForm(form: HTMLFormElement): FormValues {
  const formData = new FormData(form);
  function getText(name: string) {
    const value = formData.get(name);
    return typeof value === 'string' ? value.trim() : '';
  }
  return {
    getText,
    getNumber: (name) => (getText(name) === '' ? null : Number(getText(name).replace(',', '.'))),
  };
}

interface FormProps {
  /** A `ZodError` appears beside the field whose name is its path, and any other error below. */
  onSubmit: (values: FormValues) => Promise<unknown>;
  children: ReactNode;
}

/** Clears its fields after a successful submission, and keeps them after a failed one. */
export function Form({ onSubmit, children }: FormProps) {
  const { mutate, error, isPending } = useMutation({
    mutationFn: (form: HTMLFormElement) => onSubmit(readForm(form)),
    onSuccess: (_result, form) => form.reset(),
  });
  const isInvalid = error instanceof ZodError;
  return (
    <form
      noValidate
      onSubmit={(event) => {
        event.preventDefault();
        if (!isPending) mutate(event.currentTarget);
      }}
    >
      <IssuesContext value={isInvalid ? error.issues : []}>{children}</IssuesContext>
      <ErrorNotice error={isInvalid ? null : error} />
    </form>
  );
}

function describeIssue(issue: ZodError['issues'][number]): string {
  if (issue.code === 'invalid_type') return 'Enter a number.';
  if (issue.code === 'too_small' && issue.message.startsWith('Too small')) {
    return issue.origin === 'string' ? 'Required.' : `At least ${issue.minimum}.`;
  }
  return issue.message;
}

interface FieldProps extends ComponentProps<'input'> {
  name: string;
  label: string;
  isLabelHidden?: boolean;
}

export function Field({ label, isLabelHidden = false, ...inputProps }: FieldProps) {
  const id = useId();
  const issue = use(IssuesContext).find(({ path }) => path.join('.') === inputProps.name);
  return (
    <div className="field">
      {!isLabelHidden && <label htmlFor={id}>{label}</label>}
      <input id={id} aria-label={label} aria-invalid={!!issue} autoComplete="off" {...inputProps} />
      {issue && <small role="alert">{describeIssue(issue)}</small>}
    </div>
  );
}
