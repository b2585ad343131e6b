import type { Page } from '@playwright/test';
import { HTTP_STATUS_BY_ERROR_CODE, type ErrorCode } from '@yacht-delivery/contract';

/** Answers each request whose path ends with `pathSuffix` with the API error `code`. */
export function failRequests(page: Page, pathSuffix: string, code: ErrorCode) {
  return page.route(`**${pathSuffix}`, (route) =>
    route.fulfill({
      status: HTTP_STATUS_BY_ERROR_CODE[code],
      headers: { 'access-control-allow-origin': '*' },
      json: { error: { code, message: code } },
    }),
  );
}

/** Leaves each request whose path ends with `pathSuffix` unanswered. */
export function stallRequests(page: Page, pathSuffix: string) {
  return page.route(`**${pathSuffix}`, () => undefined);
}
