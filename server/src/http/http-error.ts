import type { ErrorCode } from '@yacht-delivery/contract';

/** An error response. The contract maps `code` to the HTTP status. */
export class HttpError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

export function createNotFoundError(resourceName: string, id: string): HttpError {
  return new HttpError('not_found', `${resourceName} ${id} was not found`);
}
