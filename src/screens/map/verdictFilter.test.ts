import { VERDICTS } from '../../utils/labels';
import { toggleVerdict } from './verdictFilter';

test.each([
  ['selects one verdict when all are shown', VERDICTS, 'cooked', ['cooked']],
  ['adds a verdict in display order', ['cooked'], 'mid', ['mid', 'cooked']],
  ['removes a selected verdict', ['mid', 'cooked'], 'mid', ['cooked']],
  ['shows all after the last is removed', ['cooked'], 'cooked', VERDICTS],
])('toggling %s', (_, filter, verdict, expected) => {
  expect(toggleVerdict(filter, verdict)).toEqual(expected);
});
