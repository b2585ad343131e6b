import { z } from 'zod';

export const HTTP_STATUS_BY_ERROR_CODE = {
  validation_failed: 400,
  invalid_photo: 400,
  invalid_code: 400,
  code_expired: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  store_not_found: 404,
  already_requested: 409,
  already_linked: 409,
  invalid_link_transition: 409,
  driver_not_linked: 409,
  duplicate_seller_email: 409,
  duplicate_order_ref: 409,
  duplicate_client_id: 409,
  trip_in_progress: 409,
  delivery_cancelled: 409,
  delivery_delivered: 409,
  chat_read_only: 409,
  proof_exists: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  too_many_attempts: 429,
  rate_limited: 429,
  internal_error: 500,
  mail_unavailable: 503,
  storage_unavailable: 503,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

/** `code` is an open string, so that an installed app can parse a code added later. */
export const errorResponseSchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});
