import { createBufferedResponse } from './transport.ts';

function createErrorResponse(status, code) {
  const body = JSON.stringify({ error: { code, message: 'Injected fault' } });
  return createBufferedResponse(status, { 'content-type': 'application/json' }, body);
}

/** Request interceptors for `device.network.setInterceptor`. */
export const NETWORK_FAULTS = {
  lostRequest: () => Promise.reject(new Error('Injected fault: lost request')),
  lostResponse: async (_request, forward) => {
    await forward();
    throw new Error('Injected fault: lost response');
  },
  timeout: () => new Promise(() => undefined),
  status500: async () => createErrorResponse(500, 'internal_error'),
  status429: async () => createErrorResponse(429, 'rate_limited'),
  htmlPage: async () => {
    const headers = { 'content-type': 'text/html', date: new Date(0).toUTCString() };
    return createBufferedResponse(200, headers, '<html><h1>Marina Wi-Fi</h1></html>');
  },
};

/** Applies `fault` to the requests whose path ends with `pathSuffix`. */
export function restrictFault(pathSuffix, fault) {
  return (request, forward) =>
    request.path.endsWith(pathSuffix) ? fault(request, forward) : forward();
}
