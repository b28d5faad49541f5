import fc from 'fast-check';
import { glossaryCatalog } from '../../../src/catalog/glossary';
import { loadSearchDocuments } from '../../../src/catalog/search';
import { vesselCatalog } from '../../../src/catalog/vessels';
import { createGlossarySearch } from '../../../src/domain/glossary/searchGlossary';
import { createVesselSearch } from '../../../src/domain/lights/createVesselSearch';
import { createStudySearch } from '../../../src/domain/search/createStudySearch';
import { detectLanguage } from '../../../src/domain/search/detectLanguage';
import { getStudyItemKey } from '../../../src/domain/studyItem';
import { assertProperty } from '../../support/assertProperty';

const findKeys = query =>
  createStudySearch(loadSearchDocuments(detectLanguage(query, 'en')))(query)
    .slice()
    .map(({ item }) => getStudyItemKey(item));

test.each([
  ['الروية', 'الرؤية'],
  ['موخرة', 'مؤخرة'],
  ['طواري', 'طوارئ'],
  ['طواريء', 'طوارئ'],
  ['مسئولية', 'مسؤولية'],
  ['الم\ufefcحة', 'الملاحة'],
  ['الغواص', 'غواص'],
  ['السفينة الشراعية', 'سفينة شراعية'],
  ['للسفينة', 'سفينة'],
  ['"safe speed"', 'safe speed'],
  ['“safe speed”', 'safe speed'],
  ['safe speed?', 'safe speed'],
  ['«السرعة الآمنة»؟', 'السرعة الآمنة'],
  ['N.U.C.', 'NUC'],
  ['Rule 15?', 'rule 15'],
])('"%s" has the results of "%s"', (query, cleanQuery) => {
  expect(findKeys(cleanQuery)).not.toEqual([]);
  expect(findKeys(query)).toEqual(findKeys(cleanQuery));
});

test.each([
  ['lookout', /^rule:rule-5$/],
  ['draft', /^term:draught$/],
  ['maneuver', /manoeuvr/],
  ['maneuvering', /^rule:rule-34$/],
  ['TSS', /^rule:rule-10$/],
  ['NUC', /^rule:rule-27$/],
  ['CBD', /^rule:rule-28$/],
])('"%s" has %s among its first five results', (query, keyPattern) => {
  expect(findKeys(query).slice(0, 5)).toContainEqual(expect.stringMatching(keyPattern));
});

test.each(['القاعدة 26', 'قاعده ٢٦', 'rule 26'])('"%s" finds the vessels of Rule 26', query => {
  const searchVessels = createVesselSearch(vesselCatalog.listAll());
  const citations = searchVessels(query).map(vessel => vessel.citation);
  expect(citations).toEqual(Array(4).fill(expect.stringMatching(/^Rule 26/)));
});

test('a glossary term is found by its name, however that is typed', () => {
  const terms = glossaryCatalog.listAll();
  const transforms = [
    text => text.replace(/(^| )ال(?=\S{3})/g, '$1'),
    text => text.replace(/ؤو/g, 'ئو'),
    text => text.replace(/ؤ/g, 'و').replace(/ئ(?!و)/g, 'ي'),
    text => text.replace(/[أإآ]/g, 'ا').replace(/ة/g, 'ه'),
    text => text.replace(/لا/g, '\ufefc'),
    text => text.replace(/([a-z])-([a-z])/g, '$1$2'),
    text => text.toUpperCase(),
    text => text.normalize('NFD'),
    text => `\u200f “${text}”? `,
  ];
  assertProperty(
    fc.property(
      fc.constantFrom(...terms),
      fc.constantFrom('termEn', 'termAr'),
      fc.subarray(transforms),
      (term, field, selectedTransforms) => {
        const query = selectedTransforms.reduce((text, transform) => transform(text), term[field]);
        expect(createGlossarySearch([term])(query).slice()).toEqual([{ term, isNameMatch: true }]);
      },
    ),
  );
});
