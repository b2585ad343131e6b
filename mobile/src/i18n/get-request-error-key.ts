import type { ApiFailure } from '../sync/api/api-result.ts';

/** The general explanation of a failed online request, for codes that a screen has no text for. */
export function getRequestErrorKey({ code, status }: ApiFailure) {
  if (code === 'network_error') return 'common:requestErrors.unreachable';
  return status === 429 ? 'common:requestErrors.rateLimited' : 'common:requestErrors.unexpected';
}
