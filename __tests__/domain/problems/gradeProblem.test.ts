import fc from 'fast-check';
import { readAnswer } from '../../../src/domain/problems/answerFields';
import { ANSWER_FORMATS } from '../../../src/domain/problems/answerFormats';
import { gradeAnswer, gradeProblem } from '../../../src/domain/problems/gradeProblem';
import { buildCourseToSteerProblem } from '../../../src/domain/problems/kinds/courseToSteer';
import { createAnswer } from '../../../src/domain/problems/problem';
import { assertProperty } from '../../support/assertProperty';

function readTexts(formatName, magnitude, side, arcmin) {
  return readAnswer(createAnswer('x', formatName, 0, 0), {
    x: magnitude,
    'x.side': side,
    'x.arcmin': arcmin,
  });
}

describe('readAnswer', () => {
  test.each(['0939', '939', '09:39', '9.39', ' ٠٩٣٩ '])('reads the time "%s"', text => {
    expect(readTexts('clock', text)).toBe(579);
  });

  test.each(['', '9', '0960', '2401'])('refuses the time "%s"', text => {
    expect(readTexts('clock', text)).toBeUndefined();
  });

  test('combines degrees, minutes with a decimal comma, and the hemisphere', () => {
    expect(readTexts('latitude', '٢٤', 'south', '7,5')).toBe(-24.125);
  });

  test('an error without a name is no answer', () => {
    expect(readTexts('eastWest', '3')).toBeUndefined();
  });

  test.each([
    ['eastWest', 0],
    ['aspect', 180],
  ])('%s %d needs no name', (formatName, value) => {
    expect(readTexts(formatName, String(value))).toBe(value);
  });

  test('any texts give a finite number or no answer', () => {
    const text = fc.oneof(fc.string(), fc.double().map(String));
    assertProperty(
      fc.property(
        fc.constantFrom(...Object.keys(ANSWER_FORMATS)),
        text,
        text,
        (formatName, magnitude, arcmin) => {
          expect(Number.isFinite(readTexts(formatName, magnitude, 'west', arcmin) ?? 0)).toBe(true);
        },
      ),
    );
  });
});

test('a course is correct exactly when it is within tolerance, also across north', () => {
  assertProperty(
    fc.property(
      fc.integer({ min: 0, max: 359 }),
      fc.integer({ min: -8, max: 8 }),
      (courseDeg, errorDeg) => {
        const verdict = gradeAnswer(
          createAnswer('course', 'trueBearing', courseDeg, 2),
          (courseDeg + errorDeg + 360) % 360,
        );
        expect(verdict).toBe(Math.abs(errorDeg) <= 2 ? 'correct' : 'wrong');
      },
    ),
  );
});

describe('a course to steer of 062° at 6.4 kn', () => {
  const { steps } = buildCourseToSteerProblem({
    trackDeg: 80,
    speedKn: 6,
    stream: { setDeg: 150, rateKn: 2 },
    leeway: null,
    compass: null,
  });
  const gradeTexts = (courseToSteer, groundSpeed) =>
    gradeProblem(steps, { courseToSteer, groundSpeed });

  test('098° at the right speed faults only the step that applies the allowance', () => {
    expect(gradeTexts('098', '6.4').stepVerdicts).toEqual([
      'correct',
      'correct',
      'wrong',
      'correct',
    ]);
  });

  test('098° at 5.0 kn is the stream laid off backwards', () => {
    expect(gradeTexts('098', '5').mistake.id).toBe('streamReversed');
  });

  test('an unexplained answer names no error and vouches for no earlier step', () => {
    expect(gradeTexts('200', '6.4')).toMatchObject({
      mistake: undefined,
      stepVerdicts: [undefined, undefined, 'wrong', 'correct'],
    });
  });

  test('an empty answer earns no mark', () => {
    expect(gradeTexts('', '6.4').score).toEqual({ correctCount: 1, totalCount: 2 });
  });
});
