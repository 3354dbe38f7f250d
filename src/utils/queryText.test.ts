import { getQueryHint, normalizeQuery } from './queryText';

test('normalizeQuery collapses pasted whitespace', () => {
  expect(normalizeQuery(' olive\u00a0\n tree\t')).toBe('olive tree');
});

test.each(['a', '🍕'])('the single character %s is too short', query => {
  expect(getQueryHint(query)).toMatch(/at least 2/);
});

test('201 characters are too long', () => {
  expect(getQueryHint('a'.repeat(201))).toMatch(/up to 200/);
});

test.each([2, 200])('%i code points are valid', length => {
  expect(getQueryHint('🍕'.repeat(length))).toBeNull();
});
