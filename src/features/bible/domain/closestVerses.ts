const VERSE_COUNT = 31_086;

function sumWeights(verseIdLists: number[][], getWeight: (verseIds: number[]) => number) {
  const sums = new Map<number, number>();
  for (const verseIds of verseIdLists) {
    const weight = getWeight(verseIds);
    for (const verseId of verseIds) sums.set(verseId, (sums.get(verseId) ?? 0) + weight);
  }
  return sums;
}

/**
 * Ranks the verses that have at least two, and at least half, of a query's terms. Each term, and
 * each pair of adjacent terms, weighs its inverse document frequency.
 */
export function rankClosestVerseIds(
  verseIdsByTerm: number[][],
  verseIdsByPair: number[][],
): number[] {
  const minTermCount = Math.max(2, verseIdsByTerm.length / 2);
  const termCounts = sumWeights(verseIdsByTerm, () => 1);
  const scores = sumWeights([...verseIdsByTerm, ...verseIdsByPair], (verseIds) =>
    Math.log(VERSE_COUNT / verseIds.length),
  );
  return [...scores]
    .filter(([verseId]) => (termCounts.get(verseId) ?? 0) >= minTermCount)
    .sort(([, firstScore], [, secondScore]) => secondScore - firstScore)
    .map(([verseId]) => verseId);
}
