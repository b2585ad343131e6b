import type { HttpRequest, HttpResponse } from '@yacht-delivery/contract';
import type { Network } from '../src/device/network.ts';

export interface LoggedRequest extends HttpRequest {
  url: string;
  /** The URL's path without its query, such as `/pings/batch`. */
  path: string;
}

/**
 * Return `forward()` to pass the request on, another response to replace the server's, a rejection
 * for a network error, or a promise that never settles for a timeout.
 */
export type RequestInterceptor = (
  request: LoggedRequest,
  forward: () => Promise<HttpResponse>,
) => Promise<HttpResponse>;

interface FakeHttp {
  fetch: Network['fetch'];
  requestLog: LoggedRequest[];
  setInterceptor: (interceptor: RequestInterceptor | null) => void;
  rejectPendingRequests: () => void;
}

export function createFakeHttp(hostFetch: Network['fetch'], isConnected: () => boolean): FakeHttp {
  const requestLog: LoggedRequest[] = [];
  const pendingRejections = new Set<() => void>();
  let currentInterceptor: RequestInterceptor | null = null;

  return {
    fetch: (url, { signal, ...request }) =>
      new Promise((resolve, reject) => {
        // expo/fetch rejects with the same error class for an abort and a network failure.
        const rejectRequest = () => reject(new Error(`fetch failed: ${request.method} ${url}`));
        if (signal.aborted || !isConnected()) {
          rejectRequest();
          return;
        }
        const loggedRequest = { ...request, url, path: new URL(url).pathname };
        const forward = () => hostFetch(url, { ...request, signal });
        requestLog.push(loggedRequest);
        pendingRejections.add(rejectRequest);
        signal.addEventListener('abort', rejectRequest);
        void (currentInterceptor ? currentInterceptor(loggedRequest, forward) : forward())
          .then(resolve, reject)
          .finally(() => pendingRejections.delete(rejectRequest));
      }),
    requestLog,
    setInterceptor(interceptor) {
      currentInterceptor = interceptor;
    },
    rejectPendingRequests() {
      for (const rejectRequest of pendingRejections) rejectRequest();
      pendingRejections.clear();
    },
  };
}
