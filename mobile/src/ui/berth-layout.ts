const MAX_SHORT_LENGTH = 3;
const MAX_MEDIUM_LENGTH = 5;
const MAX_LINE_LENGTH = 8;

interface BerthLayout {
  lengthClass: 'short' | 'medium' | 'long';
  text: string;
}

/** How `berth` fits a tile on at most two lines, or null when it must go beside the yacht name. */
export function getBerthLayout(berth: string): BerthLayout | null {
  if (berth.length <= MAX_SHORT_LENGTH) return { lengthClass: 'short', text: berth };
  if (berth.length <= MAX_MEDIUM_LENGTH) return { lengthClass: 'medium', text: berth };
  if (berth.length <= MAX_LINE_LENGTH) return { lengthClass: 'long', text: berth };
  const breakIndex = berth.lastIndexOf(' ', MAX_LINE_LENGTH);
  const secondLine = berth.slice(breakIndex + 1);
  if (secondLine.length > MAX_LINE_LENGTH) return null;
  return { lengthClass: 'long', text: `${berth.slice(0, breakIndex)}\n${secondLine}` };
}
