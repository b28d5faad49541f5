import { MATCH_DELIMITER, markQueryMatches } from '../../../src/domain/search/markMatches';

test.each([
  ['a match that starts a word covers it', 'Sailing vessels', 'ves', 'Sailing |vessels|'],
  ['a match inside a word covers its letters', 'Waves', 'ave', 'W|ave|s'],
  ['a hyphen ends a word', 'Give-way vessel', 'gi', '|Give|-way vessel'],
  ['a match inside a marked word is not marked again', 'A vessel', 've el', 'A |vessel|'],
  ['an Arabic word keeps its article and vowel marks', 'ضوء السفينةِ', 'سف', 'ضوء |السفينةِ|'],
  ['a blank query marks nothing', 'Vessel', '', 'Vessel'],
])('%s', (_, text, query, expected) => {
  expect(markQueryMatches(text, query).replaceAll(MATCH_DELIMITER, '|')).toBe(expected);
});
