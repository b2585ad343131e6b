/** A whole number from 0 to `maxQuantity`, or null. Spaces may separate the thousands. */
export function parseQuantity(text: string, maxQuantity: number): number | null {
  const digits = text.replace(/\s/g, '');
  return /^\d+$/.test(digits) && Number(digits) <= maxQuantity ? Number(digits) : null;
}
