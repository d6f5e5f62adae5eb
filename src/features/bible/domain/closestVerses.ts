const VERSE_COUNT = 31_086;
const MAX_RESULT_COUNT = 10;

/**
 * Ranks the verses that have at least two, and at least half, of a query's terms. Each term weighs
 * its inverse document frequency.
 */
export function rankClosestVerseIds(verseIdsByTerm: number[][]): number[] {
  const scores = new Map<number, { termCount: number; weight: number }>();
  for (const verseIds of verseIdsByTerm) {
    const termWeight = Math.log(VERSE_COUNT / verseIds.length);
    for (const verseId of verseIds) {
      const { termCount, weight } = scores.get(verseId) ?? { termCount: 0, weight: 0 };
      scores.set(verseId, { termCount: termCount + 1, weight: weight + termWeight });
    }
  }

  const minTermCount = Math.max(2, verseIdsByTerm.length / 2);
  return [...scores]
    .filter(([, { termCount }]) => termCount >= minTermCount)
    .sort(([, first], [, second]) => second.weight - first.weight)
    .slice(0, MAX_RESULT_COUNT)
    .map(([verseId]) => verseId);
}
