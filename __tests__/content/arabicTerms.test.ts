import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { glossaryCatalog } from '../../src/catalog/glossary';
import { ruleCatalog } from '../../src/catalog/rules';
import { createGlossarySearch } from '../../src/domain/glossary/searchGlossary';
import { extractStems } from '../../src/domain/retrieval/extractTerms';
import { findTextMatches } from '../../src/domain/text/findTextMatches';

const ACRONYM = /\b(?:AIS|ARPA|T?CPA|ECDIS|ENC|GNSS|GMDSS|DSC|EPIRB|SART|VHF|VTS|VDR|BNWAS)\b/g;

test('an Arabic chapter shows every bridge acronym of its English text', () => {
  const faults = readdirSync('content/books', { recursive: true })
    .filter(filePath => filePath.endsWith('.en.md'))
    .flatMap(filePath => {
      const [english, arabic] = ['.en.', '.ar.'].map(suffix =>
        readFileSync(path.join('content/books', filePath.replace('.en.', suffix)), 'utf8'),
      );
      return [...new Set(english.match(ACRONYM))]
        .filter(acronym => !arabic.includes(acronym))
        .map(acronym => `${filePath}: ${acronym}`);
    });
  expect(faults).toEqual([]);
});

test.each([
  ['rule-3', '(g)(iii)', 'مناقلة'],
  ['rule-7', '(c)', 'شحيحة'],
  ['rule-10', '(c)', 'وجهة المقدمة'],
  ['rule-16', '', 'بمسافة واسعة'],
  ['rule-18', '(e)', 'بمسافة واسعة'],
  ['rule-18', '(f)(i)', 'بمسافة واسعة'],
])('%s%s uses the term "%s"', (ruleId, label, expectedTerm) => {
  const paragraph = ruleCatalog.getById(ruleId).paragraphs.find(item => item.label === label);
  expect(paragraph.textAr).toContain(expectedTerm);
});

describe.each([
  ['ضابط النوبة', 'ضابط المناوبة', 'officer-of-the-watch'],
  ['الوردية', 'المناوبة', 'watch'],
  ['الأنوار الملاحية', 'الأضواء الملاحية', 'navigation-lights'],
])('the synonym "%s" of "%s"', (synonym, phrase, expectedTermId) => {
  test('finds the glossary term', () => {
    const results = createGlossarySearch(glossaryCatalog.listAll())(synonym).slice();
    expect(results.map(({ term }) => term.id)).toContain(expectedTermId);
  });

  test('matches the phrase in text', () => {
    expect(findTextMatches(phrase, synonym)).toEqual([{ startIndex: 0, endIndex: phrase.length }]);
  });

  test("has the phrase's retrieval stems", () => {
    expect(extractStems(synonym)).toEqual(extractStems(phrase));
  });
});

describe('the two forms of "mast"', () => {
  test.each(['ضوء صاري', 'ضوء صارٍ', 'ضوء الصاري'])('"%s" matches both', query => {
    expect(findTextMatches('ضوء صارٍ واحد، وضوء صاري القاطرة', query)).toHaveLength(2);
  });

  test('the query matches no other word with the same first letters', () => {
    expect(findTextMatches('صار الصاروخ ظاهرًا', 'صاري')).toEqual([]);
  });
});
