import { act, fireEvent, screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { questionSummaryCatalog } from '../../../src/catalog/questions';
import { DAY_MS } from '../../../src/domain/time';
import {
  launchApp,
  openTab,
  pressButton,
  pressStudyHomeRow,
  pressElement,
  pressRadio,
  restartApp,
} from '../../support/app';
import { answerCorrectly, answerWrongly, getShownQuestion } from '../../support/quiz';
import { createWeatherServices } from '../../support/weather';
import { enableDailyForecastForMuscat, pickTime } from '../../support/weatherScreens';

const pressSwitch = name => pressElement(screen.getByRole('switch', { name }));

async function pickValue(rowName, value) {
  await pressButton(rowName);
  await act(async () => fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'change', value));
}

async function chooseOralExam(date) {
  await launchApp();
  await pressButton('Choose my exam');
  await pressRadio(/^Oral exam/);
  await pressSwitch(/I know the date/);
  await pickValue(/^Exam date/, date);
}

async function enableReminder() {
  await pressStudyHomeRow(/^Your exam/);
  await pressSwitch(/Study reminder/);
  await pickValue(/^Reminder time/, '20:30');
}

async function readFirstRule() {
  const app = await launchApp();
  await pressButton(/Start with Rule 1/);
  await pressButton('Back');
  return app;
}

test('a newcomer sees no zero', async () => {
  await launchApp();

  expect(screen.queryByText(/\b0\b/)).toBeNull();
});

test('a skipped question about the exam is not repeated', async () => {
  const app = await launchApp();
  await pressButton('I have no exam');

  await restartApp(app);

  expect(screen.queryByText('Which exam are you sitting?')).toBeNull();
});

test.each([
  ['2027-01-29', 'Oral exam in 21 days'],
  ['2027-01-11', 'Too few days for everything'],
])('an exam on %s shows "%s"', async (date, expectedText) => {
  await chooseOralExam(date);

  await pressButton('Show my plan');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('refuses an exam date in the past', async () => {
  await chooseOralExam('2027-01-01');

  expect(screen.getByText('Choose today or a later date')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Show my plan' })).toBeDisabled();
});

test('a finished step stays done after a restart', async () => {
  await restartApp(await readFirstRule());

  expect(screen.getByRole('button', { name: 'Done: Rule 1' })).toBeOnTheScreen();
  expect(screen.queryByText(/Rule 2/)).toBeNull();
});

test('the next day has the next rule', async () => {
  const app = await readFirstRule();

  jest.setSystemTime(Date.now() + DAY_MS);
  await restartApp(app);

  expect(screen.getByRole('button', { name: /min: Rule 2/ })).toBeOnTheScreen();
});

test("the share of questions known is explained with the user's own counts", async () => {
  const { store } = await launchApp();
  await pressButton(/: Steering$/);
  await answerCorrectly(store);
  await pressButton('Next question');
  await answerWrongly(store);
  await pressButton('Close');

  await pressButton(/^Plan for your exam/);

  expect(screen.getByLabelText('Right last time: 1')).toBeOnTheScreen();
  expect(
    screen.getByLabelText(
      `Not seen yet: ${(questionSummaryCatalog.listAll().length - 2).toLocaleString('en')}`,
    ),
  ).toBeOnTheScreen();
});

test("a rule's mastery ring starts a quiz on that rule", async () => {
  const { store } = await launchApp();
  await openTab('Quiz');
  await pressButton('Stats');

  await pressButton('Rule 15: Not seen yet');
  await pressButton(/^Quiz me/);

  expect(getShownQuestion(store).citation).toMatch(/^Rule 15/);
});

test('the reminder and a twice rescheduled forecast have one pending notification each', async () => {
  const { services } = await launchApp(createWeatherServices());
  await enableReminder();
  await pressButton('Show my plan');
  await enableDailyForecastForMuscat();
  await pressButton(/^Time/);

  await pickTime('07:15');
  await pickTime('05:30');

  const pendingTimes = [...services.notifications.state.pending.values()].map(
    ({ channel, timeMs }) => `${channel} ${dayjs(timeMs).format('HH:mm')}`,
  );
  expect(pendingTimes).toEqual(['study 20:30', 'forecast 05:30']);
});

test('switching the reminder off cancels it', async () => {
  const { services } = await launchApp();
  await enableReminder();

  await pressSwitch(/Study reminder/);

  expect(services.notifications.state.pending.size).toBe(0);
});

test('a pressed reminder opens the plan', async () => {
  const { notifications } = (await launchApp()).services;
  await enableReminder();
  await notifications.deliverNotification('study-reminder');

  await act(() => notifications.pressNotification('study-reminder'));

  expect(screen.getByRole('heading', { name: 'Today’s passage' })).toBeOnTheScreen();
});
