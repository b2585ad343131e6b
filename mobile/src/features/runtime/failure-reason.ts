const REASON_KEYS: Partial<Record<string, 'chatClosed' | 'otherProof' | 'noAccess' | 'badPhoto'>> =
  {
    chat_read_only: 'chatClosed',
    proof_exists: 'otherProof',
    not_found: 'noAccess',
    invalid_photo: 'badPhoto',
    photo_missing: 'badPhoto',
  };

/** The translation key that explains why a message or a proof was rejected with `failureCode`. */
export function getFailureReasonKey(failureCode: string) {
  return `settings:failed.reasons.${REASON_KEYS[failureCode] ?? 'other'}` as const;
}
