const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

/** Size limits. Text lengths count Unicode code points. */
export const LIMITS = {
  maxJsonBodyBytes: 1_000_000,
  maxFrameBytes: 16_384,
  maxPhotoBytes: 999_999,
  maxPhotoEdgePx: 1600,
  maxOrderLineCount: 1000,
  maxQuantity: 1_000_000,
  minSignaturePointCount: 10,
  maxSignaturePointCount: 10_000,
  maxSignatureEdge: 4096,
  maxPingsPerBatch: 100,
  maxPingAccuracyM: 100,
  maxPageSize: 200,
  maxMessageLength: 2000,
  maxNameLength: 80,
  maxBerthLength: 40,
  maxNumberPlateLength: 16,
  maxLineNameLength: 120,
  maxUnitLength: 20,
  maxNoteLength: 500,
  maxAccessNotesLength: 2000,
  loginCodeLength: 6,
  storeCodeLength: 8,
} as const;

/** Durations that the phone and the server must agree on. */
export const DURATIONS = {
  loginCodeLifetimeMs: 10 * MINUTE_MS,
  tripTimeoutMs: 12 * HOUR_MS,
  chatOpenAfterCompletionMs: 48 * HOUR_MS,
  completedDeliveryRetentionMs: 30 * DAY_MS,
  heartbeatIntervalMs: 20_000,
} as const;
