import { oralCardCatalog } from '../../src/catalog/orals';
import { resolveStudyFigure } from '../../src/catalog/studyFigures';
import { getVisibleLights } from '../../src/domain/lights/getVisibleLights';
import { listKeyPoints } from '../../src/domain/oral/oralCard';
import { parseCitation } from '../../src/domain/rules/citations';
import { containsArabic } from '../../src/domain/text/isolateLatinRuns';

const CARDS = oralCardCatalog.listAll();
const POINTS = CARDS.flatMap(listKeyPoints);
const OTHER_SOURCES = [
  'IALA Maritime Buoyage System',
  'International Code of Signals',
  'STCW Code A-VIII/2',
];

test('there are at least 150 cards', () => {
  expect(CARDS.length).toBeGreaterThanOrEqual(150);
});

test('no two cards have the same key points', () => {
  const chains = new Set(
    CARDS.map(card =>
      listKeyPoints(card)
        .map(point => point.textEn)
        .join(),
    ),
  );
  expect(chains.size).toBe(CARDS.length);
});

test('every key point has its own id', () => {
  expect(new Set(POINTS.map(point => point.id)).size).toBe(POINTS.length);
});

test('every key point cites one paragraph or a known source', () => {
  expect(
    POINTS.filter(({ citation }) => !parseCitation(citation) && !OTHER_SOURCES.includes(citation)),
  ).toEqual([]);
});

test('every text is translated', () => {
  const texts = CARDS.flatMap(card => [
    card.situationAr,
    ...card.followUps.map(followUp => followUp.questionAr),
    ...listKeyPoints(card).map(point => point.textAr),
  ]);
  expect(texts.filter(text => !containsArabic(text))).toEqual([]);
});

test('every figure resolves to its records', () => {
  expect(CARDS.filter(({ figure }) => figure && !resolveStudyFigure(figure))).toEqual([]);
});

test.each([
  ['Green sidelight:', ['starboardSidelight']],
  ['Red sidelight:', ['portSidelight']],
  ['Both sidelights:', ['portSidelight', 'starboardSidelight']],
])('a card that says "%s" shows just that', (prefix, expectedKinds) => {
  const cards = CARDS.filter(card =>
    listKeyPoints(card).some(point => point.textEn.startsWith(prefix)),
  );
  expect(cards).not.toEqual([]);
  for (const { id, figure } of cards) {
    const { vessel, bearingDeg, isMakingWay } = resolveStudyFigure(figure);
    const kinds = getVisibleLights(vessel, bearingDeg, isMakingWay).map(light => light.kind);
    expect([id, kinds.filter(kind => kind.endsWith('Sidelight')).sort()]).toEqual([
      id,
      expectedKinds,
    ]);
  }
});
