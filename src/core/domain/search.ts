// Letters that Unicode does not decompose into a base letter and an accent.
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};

/** Drops case, accents, apostrophes and hyphens, and turns other punctuation into spaces. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036F\u200B-\u200F'‘’ʼ`.\u2010-]/g, '')
    .replace(/[ßæœøłđı]/g, (letter) => BASE_LETTERS[letter] ?? letter)
    .replace(/[\s,;:!?"“”()/_–—]+/g, ' ')
    .trim();
}

/**
 * Returns a filter that keeps the rows whose fields contain every word of a query. It folds each
 * row object once, so create it at module level.
 */
export function createSearchFilter<Searchable extends object>(
  getFields: (row: Searchable) => (string | null | undefined)[],
) {
  const foldedTexts = new WeakMap<Searchable, string>();

  function getFoldedText(row: Searchable): string {
    let foldedText = foldedTexts.get(row);
    if (foldedText === undefined) {
      foldedText = foldText(getFields(row).join(' '));
      foldedTexts.set(row, foldedText);
    }
    return foldedText;
  }

  return function filterRows<Row extends Searchable>(rows: readonly Row[], query: string): Row[] {
    const words = foldText(query).split(' ').filter(Boolean);
    return rows.filter((row) => words.every((word) => getFoldedText(row).includes(word)));
  };
}
