import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { HOUR_MS } from '../../../src/domain/time';
import { problemsMessages } from '../../../src/i18n/messages/problems';
import { saveExercise, setProblemLevel } from '../../../src/store/problems/problemsSlice';
import {
  advanceTime,
  launchApp,
  openTab,
  pressButton,
  pressRadio,
  restartApp,
} from '../../support/app';
import {
  createMistakenExercise,
  STEERING_ANSWERS,
  STEERING_EXERCISE,
} from '../../support/problems';

function countLayers() {
  // The picture is drawn once the figures above it are measured.
  const layout = { width: 358, height: 54 };
  fireEvent(screen.getByTestId('pinned-figures'), 'layout', { nativeEvent: { layout } });
  return screen.getAllByTestId('construction-layer').length;
}

async function openProblemList() {
  await openTab('Quiz');
  await pressButton(/^Navigation problems/);
}

async function enterCourse(courseText) {
  const app = await launchApp();
  act(() => app.store.dispatch(saveExercise(STEERING_EXERCISE)));
  await openProblemList();
  await pressButton(/^Course to steer/);
  fireEvent.changeText(screen.getByLabelText('Course to steer'), courseText);
  fireEvent.changeText(screen.getByLabelText('Speed over ground'), STEERING_ANSWERS.speed);
  return app;
}

test('a course on the wrong side of the track names that error', async () => {
  await enterCourse(STEERING_ANSWERS.downstreamCourse);

  await pressButton('Mark my answers');

  expect(
    screen.getByText('Your angle was right, but you turned down the stream.'),
  ).toBeOnTheScreen();
});

test('an empty answer is asked for instead of being marked', async () => {
  await enterCourse('');

  await pressButton('Mark my answers');

  expect(screen.getByText('Enter a number.')).toBeOnTheScreen();
});

test('the solution draws its next step by itself', async () => {
  await enterCourse(STEERING_ANSWERS.course);
  await pressButton('Mark my answers');
  const initialCount = countLayers();

  await advanceTime(900);

  expect(countLayers()).toBe(initialCount + 1);
});

test('choosing a step stops the drawing there', async () => {
  await enterCourse(STEERING_ANSWERS.course);
  await pressButton('Mark my answers');

  await pressRadio(/^Step 2/);
  await advanceTime(5000);

  expect(countLayers()).toBe(3);
});

test.each([
  ['course-to-steer', 1, 'Stream'],
  ['compass-azimuth', 3, '1'],
])('the first step of %s at level %i is shown as "%s"', async (kind, level, expectedText) => {
  const { store } = await launchApp();
  await openProblemList();
  await pressButton(new RegExp(`^${problemsMessages.en[`kind.${kind}`]}`));

  act(() => store.dispatch(setProblemLevel(level)));
  act(() => store.dispatch(saveExercise(createMistakenExercise(kind, level, 5))));

  const step = within(screen.getByRole('radio', { name: /^Step 1/ }));
  expect(step.getByText(expectedText)).toBeOnTheScreen();
});

test('a typed answer survives a restart', async () => {
  const app = await enterCourse('123');
  await advanceTime(1000);

  await restartApp(app);
  await openProblemList();
  await pressButton(/^Course to steer/);

  expect(screen.getByLabelText('Course to steer')).toHaveDisplayValue('123');
});

test('a problem links to its worked example, which links back', async () => {
  await launchApp();
  await openProblemList();
  await pressButton(/^Dipping range/);

  await pressButton('Worked example in the book');
  await pressButton('Practise problems like this');

  expect(screen.getByLabelText('Distance off')).toBeOnTheScreen();
});

describe('a timed paper', () => {
  async function leaveSecondProblem(absenceMs) {
    const app = await launchApp();
    await openProblemList();
    await pressButton('Start a paper');
    await pressButton('Next problem');
    await advanceTime(1000);
    jest.setSystemTime(Date.now() + absenceMs);
    await restartApp(app);
    await openProblemList();
  }

  test('resumes at the same problem after a restart', async () => {
    await leaveSecondProblem(0);

    await pressButton('Resume the paper');

    expect(screen.getByText('Problem 2 of 10')).toBeOnTheScreen();
  });

  test('is handed in if its time ran out while the app was closed', async () => {
    await leaveSecondProblem(HOUR_MS);

    await pressButton('See your last result');

    expect(screen.getByText('Not passed')).toBeOnTheScreen();
  });
});
