const ZERO_WIDTH_SPACE = '\u200B';

/**
 * Lets an `email` wider than its line wrap before the "@" instead of mid-word. Not for selectable
 * text, because the inserted character would be copied.
 */
export function insertEmailBreak(email: string): string {
  return email.replace('@', `${ZERO_WIDTH_SPACE}@`);
}
