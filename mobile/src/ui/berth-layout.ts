const MAX_SHORT_LENGTH = 3;
const MAX_MEDIUM_LENGTH = 5;
const MAX_LINE_LENGTH = 8;

interface BerthLayout {
  lengthClass: 'short' | 'medium' | 'long';
  text: string;
}

/** `text` on one or two lines of at most `maxLength` characters, or null when it does not fit. */
function wrapText(text: string, maxLength: number): string | null {
  if (text.length <= maxLength) return text;
  const breakIndex = text.lastIndexOf(' ', maxLength);
  const secondLine = text.slice(breakIndex + 1);
  return secondLine.length > maxLength ? null : `${text.slice(0, breakIndex)}\n${secondLine}`;
}

/** How `berth` fits a tile on at most two lines, or null when it must go beside the yacht name. */
export function getBerthLayout(berth: string): BerthLayout | null {
  if (berth.length <= MAX_SHORT_LENGTH) return { lengthClass: 'short', text: berth };
  const mediumText = wrapText(berth, MAX_MEDIUM_LENGTH);
  if (mediumText !== null) return { lengthClass: 'medium', text: mediumText };
  const longText = wrapText(berth, MAX_LINE_LENGTH);
  return longText === null ? null : { lengthClass: 'long', text: longText };
}
