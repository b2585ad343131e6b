import { ApiError } from '@yacht-delivery/contract';

export function ErrorNotice({ error }: { error: Error | null }) {
  if (!error) return null;
  return (
    <p role="alert" className="notice" data-tone="danger">
      {error instanceof ApiError
        ? `${error.message} (${error.status} ${error.code})`
        : `The request failed: ${error.message}. Check that the dev server is running.`}
    </p>
  );
}
