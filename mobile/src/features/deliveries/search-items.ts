/** Letters that NFKD does not reduce to their base letter. */
const BASE_LETTERS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  ς: 'σ',
};

/** Drops case, accents, spaces and punctuation, so that "rp2041" finds "RP-2041". */
function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^a-z0-9]/gu, (character) => BASE_LETTERS[character] ?? character)
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** The items that contain every word of `query` in one of their fields. */
export function searchItems<Item>(
  items: readonly Item[],
  query: string,
  listFields: (item: Item) => string[],
): readonly Item[] {
  const terms = query.split(/\s+/).map(normalizeText).filter(Boolean);
  if (terms.length === 0) return items;
  return items.filter((item) => {
    const fields = listFields(item).map(normalizeText);
    return terms.every((term) => fields.some((field) => field.includes(term)));
  });
}
