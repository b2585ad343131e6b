import { classifyErrorStatus } from './api-result.ts';

test.each([
  [400, 'rejected'],
  [401, 'unauthenticated'],
  [404, 'rejected'],
  [408, 'retryable'],
  [409, 'rejected'],
  [429, 'retryable'],
  [500, 'retryable'],
  [503, 'retryable'],
])('classifies status %i as %s', (status, expectedOutcome) => {
  expect(classifyErrorStatus(status)).toBe(expectedOutcome);
});
