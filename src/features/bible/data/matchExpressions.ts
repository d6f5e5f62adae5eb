import { selectRequiredTerms, type SearchTerm } from '../domain/searchTerms';

/** One FTS4 expression for each distinct term that a verse must have. */
export function buildTermExpressions(terms: SearchTerm[]): string[] {
  const expressions = selectRequiredTerms(terms).map(({ word, asvWording, isPrefix }) => {
    const token = isPrefix ? `${word}*` : word;
    return asvWording ? `(${token} OR "${asvWording}")` : token;
  });
  return [...new Set(expressions)];
}

/** The FTS4 expression for the whole words of `terms` in order, as typed or as the ASV words them. */
export function buildPhraseExpression(terms: SearchTerm[]): string {
  const typedPhrase = terms.map(({ word }) => word).join(' ');
  const asvPhrase = terms.map(({ word, asvWording }) => asvWording ?? word).join(' ');
  return typedPhrase === asvPhrase ? `"${typedPhrase}"` : `"${typedPhrase}" OR "${asvPhrase}"`;
}

/** One phrase expression for every two adjacent terms. */
export function buildPairExpressions(terms: SearchTerm[]): string[] {
  return terms.slice(1).map((_, index) => buildPhraseExpression(terms.slice(index, index + 2)));
}
