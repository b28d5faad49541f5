import { chapterCatalog } from '../../src/catalog/books';
import { oralCardCatalog } from '../../src/catalog/orals';
import { resolveStudyFigure } from '../../src/catalog/studyFigures';
import { getVisibleLights } from '../../src/domain/lights/getVisibleLights';
import { getPointCardId, listKeyPoints } from '../../src/domain/oral/oralCard';
import { parseCitation } from '../../src/domain/rules/citations';
import { containsArabic } from '../../src/domain/text/isolateLatinRuns';

const CARDS = oralCardCatalog.listAll();
const POINTS = CARDS.flatMap(listKeyPoints);
const OTHER_SOURCE =
  /^(IALA|International Code of Signals|STCW|SOLAS|MARPOL|UNCLOS|IMO|IHO|IAMSAR|MGN|NGA|Radio Regulations|Bowditch|Barrass|Beaufort scale|Seamanship)\b/;

test('there are at least 260 cards', () => {
  expect(CARDS.length).toBeGreaterThanOrEqual(260);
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
    POINTS.filter(({ citation }) => !parseCitation(citation) && !OTHER_SOURCE.test(citation)),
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

test('at least 100 cards come from chapters, all of which exist', () => {
  const chapterIds = CARDS.flatMap(card => card.chapterId ?? []);
  expect(chapterIds.length).toBeGreaterThanOrEqual(100);
  expect(chapterIds.filter(id => !chapterCatalog.findById(id))).toEqual([]);
});

test("a key point's id names its card", () => {
  expect(
    CARDS.filter(card => listKeyPoints(card).some(({ id }) => getPointCardId(id) !== card.id)),
  ).toEqual([]);
});

test.each([/call the master/i, /hand steering/i])('every fog encounter has a point %s', pattern => {
  const cards = CARDS.filter(
    card => ['encounters', 'rules'].includes(card.topic) && /fog/.test(card.situationEn),
  );
  expect(cards).not.toEqual([]);
  expect(
    cards.filter(card => !listKeyPoints(card).some(point => pattern.test(point.textEn))),
  ).toEqual([]);
});

test.each(['lights-051', 'shapes-014', 'sounds-015'])(
  '%s withdraws from a vessel aground',
  cardId => {
    const points = listKeyPoints(oralCardCatalog.getById(cardId));
    expect(points.map(point => point.textEn).join()).toContain('reciprocal of my track');
  },
);

test('the trawler that shoots her nets is making way', () => {
  expect(oralCardCatalog.getById('lights-024').figure).toMatchObject({ isMakingWay: true });
});
