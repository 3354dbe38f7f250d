/** Character offsets into a string; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export interface TextSegment {
  text: string;
  isHighlighted: boolean;
}

/** Returns "1 place" or "2 places". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Joins the non-empty `parts` with `separator`. */
export function joinParts(
  parts: readonly (string | null | undefined | false)[],
  separator: string = ' · ',
): string {
  return parts.filter(Boolean).join(separator);
}

/** Splits `text` at the boundaries of `ranges`, which may be unordered or overlap. */
export function splitByRanges(
  text: string,
  ranges: readonly TextRange[],
): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const range of [...ranges].sort((a, b) => a.start - b.start)) {
    const start = Math.max(offset, range.start);
    const end = Math.max(start, range.end);
    segments.push(
      { text: text.slice(offset, start), isHighlighted: false },
      { text: text.slice(start, end), isHighlighted: true },
    );
    offset = end;
  }
  segments.push({ text: text.slice(offset), isHighlighted: false });
  return segments.filter(segment => segment.text !== '');
}

/** Replaces each space with a no-break space, so that `text` wraps as one word. Character offsets are unchanged. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}
