import { foldText, type FoldedText } from '../../utils/foldText';
import type { TextRange } from '../../utils/text';

/** Returns the first match of `term` that begins at a word start and overlaps none of `excludedRanges`. */
function findTerm(
  { letters, sourceRanges, wordStarts }: FoldedText,
  term: string,
  excludedRanges: readonly TextRange[] = [],
): TextRange | undefined {
  return wordStarts
    .filter(index => letters.startsWith(term, index))
    .flatMap(index => {
      const first = sourceRanges[index];
      const last = sourceRanges[index + term.length - 1];
      return first && last ? { start: first.start, end: last.end } : [];
    })
    .find(range =>
      excludedRanges.every(
        ({ start, end }) => range.end <= start || range.start >= end,
      ),
    );
}

export interface Highlights {
  name: TextRange[];
  subtitle: TextRange[];
}

/** Finds `query` in a row, ignoring case, accents and punctuation. A word is looked up in `subtitle` only if `name` lacks it. */
export function findHighlights(
  query: string,
  name: string,
  subtitle: string,
): Highlights {
  const highlights: Highlights = { name: [], subtitle: [] };
  const { letters, wordStarts } = foldText(query);
  if (letters === '') {
    return highlights;
  }
  const foldedName = foldText(name);
  const wholeMatch = findTerm(foldedName, letters);
  if (wholeMatch) {
    return { name: [wholeMatch], subtitle: [] };
  }
  const foldedSubtitle = foldText(subtitle);
  wordStarts.forEach((start, index) => {
    const word = letters.slice(start, wordStarts[index + 1]);
    const nameMatch = findTerm(foldedName, word, highlights.name);
    const subtitleMatch = findTerm(foldedSubtitle, word, highlights.subtitle);
    if (nameMatch) {
      highlights.name.push(nameMatch);
    } else if (subtitleMatch) {
      highlights.subtitle.push(subtitleMatch);
    }
  });
  return highlights;
}
