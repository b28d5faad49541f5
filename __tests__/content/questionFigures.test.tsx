import { oralCardCatalog } from '../../src/catalog/orals';
import { questionCatalog } from '../../src/catalog/questions';
import { resolveStudyFigure } from '../../src/catalog/studyFigures';
import { describeBuoy, describeRhythm } from '../../src/components/buoys/describeBuoy';
import { describeHoist } from '../../src/components/flags/describeHoist';
import { describeVisibleLights } from '../../src/components/lights/describeLights';
import { hasMergedLamps } from '../../src/components/lights/hasMergedLamps';
import { describeHoists } from '../../src/components/shapes/describeHoists';
import { toRadians } from '../../src/domain/geodesy/angles';
import { getLocalizedText } from '../../src/domain/language';
import { isNearSectorLimit } from '../../src/domain/lights/vesselView';
import { listSoundRuns } from '../../src/domain/sounds/soundPattern';
import { getTranslator } from '../../src/i18n/getTranslator';

const FIGURE_QUESTIONS = questionCatalog.listAll().filter(question => question.figure);

function listFaultyIds(kind, isFaulty) {
  const questions = [...FIGURE_QUESTIONS, ...oralCardCatalog.listAll()].filter(
    ({ figure }) => figure?.kind === kind,
  );
  expect(questions).not.toEqual([]);
  return questions.filter(({ figure }) => isFaulty(resolveStudyFigure(figure))).map(({ id }) => id);
}

/** In an encounter plan, the shape before each vessel is its velocity arrow. */
function listVesselMotions({ shapes }) {
  return shapes.flatMap((shape, index) => {
    if (shape.kind !== 'vessel') return [];
    const [startX, startY, endX, endY] = shapes[index - 1].d.match(/[\d.]+/g).map(Number);
    const speed = Math.hypot(endX - startX, endY - startY);
    const heading = toRadians(shape.headingDeg);
    return {
      ...shape,
      velocityX: speed * Math.sin(heading),
      velocityY: -speed * Math.cos(heading),
    };
  });
}

function isBearingSteady({ drawing }) {
  const [own, other] = listVesselMotions(drawing);
  const sightLine = Math.atan2(other.y - own.y, other.x - own.x);
  const relativeCourse = Math.atan2(
    own.velocityY - other.velocityY,
    own.velocityX - other.velocityX,
  );
  return Math.cos(sightLine - relativeCourse) > Math.cos(toRadians(1));
}

function describeFigure(figure, language) {
  const getT = namespace => getTranslator(language).getFixedT(language, namespace);
  const { vessel, bearingDeg, isMakingWay } = figure;
  const describers = {
    lights: () => describeVisibleLights(getT('lights'), vessel, bearingDeg, isMakingWay),
    vesselByDay: () => describeHoists(getT('shapes'), vessel.hoists),
    shape: () => describeHoists(getT('shapes'), figure.shape.hoists),
    buoy: () => describeBuoy(figure.buoy, language, figure.shape),
    rhythm: () => describeRhythm(figure.rhythm, language),
    flags: () => describeHoist(figure.flags, language),
    sound: () =>
      listSoundRuns(figure.signal.pattern)
        .map(({ kind, repeatCount }) => getT('sounds')(`run.${kind}`, { count: repeatCount }))
        .join(),
    drawing: () => getLocalizedText(figure.drawing, 'description', language),
  };
  return describers[figure.kind]();
}

test('at least 350 questions have a figure', () => {
  expect(FIGURE_QUESTIONS.length).toBeGreaterThanOrEqual(350);
});

test('at least 70 navigation questions have a figure', () => {
  const questions = FIGURE_QUESTIONS.filter(({ category }) => category === 'navigation');
  expect(questions.length).toBeGreaterThanOrEqual(70);
});

test('every option that names a lettered point finds it in the drawing and its description', () => {
  const faultyQuestions = FIGURE_QUESTIONS.filter(({ figure, options }) => {
    if (figure.kind !== 'drawing') return false;
    const { labels, descriptionEn, descriptionAr } = resolveStudyFigure(figure).drawing;
    const isShown = letter =>
      labels.some(({ textEn, textAr }) => textEn === letter && textAr === letter) &&
      [descriptionEn, descriptionAr].every(text => new RegExp(`\\b${letter}\\b`).test(text));
    return !options.flatMap(({ textEn }) => textEn.match(/(?<=^\w+ )[A-Z]$/) ?? []).every(isShown);
  });
  expect(faultyQuestions.map(({ id }) => id)).toEqual([]);
});

test('every figure resolves to its records', () => {
  const unresolvedQuestions = FIGURE_QUESTIONS.filter(({ figure }) => !resolveStudyFigure(figure));
  expect(unresolvedQuestions.map(({ id }) => id)).toEqual([]);
});

test.each([
  { kind: 'lights', vesselId: 'newer', bearingDeg: 0, isMakingWay: true },
  { kind: 'rhythm', buoyId: 'north-cardinal', notation: 'newer' },
  { kind: 'flags', flagIds: ['letter-a', 'newer'] },
])('a $kind figure with an unknown record does not resolve', figure => {
  expect(resolveStudyFigure(figure)).toBeUndefined();
});

test.each(['en', 'ar'])('no figure’s label contains its answer in %s', language => {
  const faultyQuestions = FIGURE_QUESTIONS.filter(({ figure, options, correctIndex }) => {
    const label = describeFigure(resolveStudyFigure(figure), language);
    const answer = getLocalizedText(options[correctIndex], 'text', language);
    return label.toLowerCase().includes(answer.toLowerCase());
  });
  expect(faultyQuestions.map(({ id }) => id)).toEqual([]);
});

test('no lights are shown within 5° of a sector limit, other than from dead ahead', () => {
  expect(listFaultyIds('lights', isNearSectorLimit)).toEqual([]);
});

test('no two lights merge in a picture', () => {
  expect(listFaultyIds('lights', hasMergedLamps)).toEqual([]);
});

test('every buoy is drawn in a shape that its mark may have', () => {
  expect(listFaultyIds('buoy', ({ buoy, shape }) => shape && !buoy.shapes.includes(shape))).toEqual(
    [],
  );
});

test('the vessels of every encounter plan close on a steady bearing', () => {
  const isEncounterPlan = ({ drawing }) => drawing.shapes.some(shape => shape.kind === 'vessel');
  expect(
    listFaultyIds('drawing', figure => isEncounterPlan(figure) && !isBearingSteady(figure)),
  ).toEqual([]);
});
