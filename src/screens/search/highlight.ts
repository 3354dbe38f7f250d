import type { TextRange } from '../../utils/text';

const APOSTROPHE = /['’‘‛`´ʼʻʹ′＇]/;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;
const COMBINING_MARKS = /\p{M}/gu;
/** Kana, Han and Hangul, in which a word can start at any character. */
const CJK_CHARACTER = /[\u3041-\u30ff\u3400-\u9fff\uac00-\ud7a3]/;
/** Characters that Unicode does not decompose into their plain spelling. */
const REPLACEMENTS: Record<string, string> = {
  '&': 'and',
  æ: 'ae',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
};

/** A text reduced to unaccented lower-case letters and digits. */
interface FoldedText {
  letters: string;
  /** For each index of `letters`, the range that it came from in the original text. */
  sourceRanges: TextRange[];
  /** The indexes of `letters` at which a word starts. */
  wordStarts: number[];
}

function foldText(text: string): FoldedText {
  const folded: FoldedText = { letters: '', sourceRanges: [], wordStarts: [] };
  let isInWord = false;
  // Each match is one character with its combining marks.
  for (const { 0: cluster, index } of text.matchAll(/\P{M}\p{M}*/gu)) {
    if (APOSTROPHE.test(cluster)) {
      continue;
    }
    const isWholeWord = cluster === '&' || CJK_CHARACTER.test(cluster);
    if (!isWholeWord && !LETTER_OR_DIGIT.test(cluster)) {
      isInWord = false;
      continue;
    }
    if (isWholeWord || !isInWord) {
      folded.wordStarts.push(folded.letters.length);
    }
    const base = cluster
      .normalize('NFKD')
      .replace(COMBINING_MARKS, '')
      .toLowerCase();
    folded.letters += REPLACEMENTS[base] ?? base;
    while (folded.sourceRanges.length < folded.letters.length) {
      folded.sourceRanges.push({ start: index, end: index + cluster.length });
    }
    isInWord = !isWholeWord;
  }
  return folded;
}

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
