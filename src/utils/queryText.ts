export const QUERY_DEBOUNCE_MS = 300;

/** The API's limits for `q`, in code points. */
const MIN_QUERY_LENGTH = 2;
const MAX_QUERY_LENGTH = 200;

export function normalizeQuery(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Returns why the API would reject `query`, in words for the user, or null if it is valid. */
export function getQueryHint(query: string): string | null {
  const { length } = [...query];
  if (length < MIN_QUERY_LENGTH) {
    return `Type at least ${MIN_QUERY_LENGTH} characters to search.`;
  }
  if (length > MAX_QUERY_LENGTH) {
    return `That's too long to search. Use up to ${MAX_QUERY_LENGTH} characters.`;
  }
  return null;
}
