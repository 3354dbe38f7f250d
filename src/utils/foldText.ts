import type { TextRange } from './text';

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
export interface FoldedText {
  letters: string;
  /** For each index of `letters`, the range that it came from in the original text. */
  sourceRanges: TextRange[];
  /** The indexes of `letters` at which a word starts. */
  wordStarts: number[];
}

export function foldText(text: string): FoldedText {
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
