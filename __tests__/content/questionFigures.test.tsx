import { oralCardCatalog } from '../../src/catalog/orals';
import { questionCatalog } from '../../src/catalog/questions';
import { resolveStudyFigure } from '../../src/catalog/studyFigures';
import { describeBuoy, describeRhythm } from '../../src/components/buoys/describeBuoy';
import { describeHoist } from '../../src/components/flags/describeHoist';
import { describeVisibleLights } from '../../src/components/lights/describeLights';
import { SCENE_FRAME } from '../../src/components/lights/Seascape';
import { fitVessel, getCanvasPoint } from '../../src/components/lights/vesselPlacement';
import { describeHoists } from '../../src/components/shapes/describeHoists';
import { normalizeSignedAngle, toRadians } from '../../src/domain/geodesy/angles';
import { getLocalizedText } from '../../src/domain/language';
import { getExhibitedLights, projectLights } from '../../src/domain/lights/getVisibleLights';
import { FULL_CIRCLE_DEG, getArcWidthDeg } from '../../src/domain/lights/light';
import { listSoundRuns } from '../../src/domain/sounds/soundPattern';
import { getTranslator } from '../../src/i18n/getTranslator';

const SECTOR_MARGIN_DEG = 5;
/** In canvas units. A lamp is 6.8 units across. */
const MIN_LAMP_SPACING = 10;

const FIGURE_QUESTIONS = questionCatalog.listAll().filter(question => question.figure);

function listFaultyIds(kind, isFaulty) {
  const questions = [...FIGURE_QUESTIONS, ...oralCardCatalog.listAll()].filter(
    ({ figure }) => figure?.kind === kind,
  );
  expect(questions).not.toEqual([]);
  return questions.filter(({ figure }) => isFaulty(resolveStudyFigure(figure))).map(({ id }) => id);
}

function isNearSectorLimit({ vessel, bearingDeg, isMakingWay }) {
  return getExhibitedLights(vessel, isMakingWay)
    .filter(light => getArcWidthDeg(light) < FULL_CIRCLE_DEG)
    .flatMap(light => [light.arcStartDeg, light.arcEndDeg])
    .some(limitDeg => Math.abs(normalizeSignedAngle(bearingDeg - limitDeg)) <= SECTOR_MARGIN_DEG);
}

function hasMergedLamps({ vessel, bearingDeg, isMakingWay }) {
  const placement = fitVessel(vessel, bearingDeg, SCENE_FRAME);
  const lights = projectLights(vessel, bearingDeg, isMakingWay);
  const points = lights.map(light => getCanvasPoint(light, placement));
  return points.some(({ x, y }, index) =>
    points.slice(0, index).some(other => Math.hypot(x - other.x, y - other.y) < MIN_LAMP_SPACING),
  );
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
  expect(
    listFaultyIds('lights', figure => figure.bearingDeg !== 0 && isNearSectorLimit(figure)),
  ).toEqual([]);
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
