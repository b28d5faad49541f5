import { act, screen } from '@testing-library/react-native';
import { questionSummaryCatalog } from '../../../src/catalog/questions';
import { updatePreferences } from '../../../src/store/preferences/preferencesSlice';
import { COLORS_BY_THEME } from '../../../src/styles/colors';
import {
  advanceTime,
  getByArabicText,
  launchApp,
  openTab,
  pressButton,
  pressElement,
  pressRadio,
} from '../../support/app';
import { answerCorrectly, answerWrongly, getShownQuestion } from '../../support/quiz';

const QUESTION_COUNT = 5;

let store;

beforeEach(async () => {
  ({ store } = await launchApp());
  await openTab('Quiz');
  await pressButton(/^Build a quiz/);
  await pressElement(screen.getByRole('checkbox', { name: 'Steering and sailing' }));
  await pressRadio(String(QUESTION_COUNT));
});

/** Plays a quiz whose first `correctCount` answers are correct, and returns its last question. */
async function playQuiz(correctCount) {
  await pressButton(/^Start/);
  let question;
  for (let index = 0; index < QUESTION_COUNT; index++) {
    question = getShownQuestion(store);
    await (index < correctCount ? answerCorrectly(store) : answerWrongly(store));
    await pressButton(/Next question|See results/);
  }
  await advanceTime(1000);
  return question;
}

describe('the verdict', () => {
  test('counts consecutive correct answers', async () => {
    await pressButton(/^Start/);
    await answerCorrectly(store);
    await pressButton('Next question');

    await answerCorrectly(store);

    expect(screen.getByText('2 in a row')).toBeOnTheScreen();
  });

  test('names the answer after a miss', async () => {
    await pressButton(/^Start/);
    const { options, correctIndex } = getShownQuestion(store);

    await answerWrongly(store);

    expect(screen.getByText(`Answer: ${options[correctIndex].textEn}`)).toBeOnTheScreen();
  });

  test('in the night theme fills the correct option and dashes the wrong one', async () => {
    act(() => store.dispatch(updatePreferences({ theme: 'night' })));
    await pressButton(/^Start/);

    await answerWrongly(store);

    const { muted, page } = COLORS_BY_THEME.night;
    expect(screen.getByLabelText(/^Correct answer/)).toHaveStyle({ backgroundColor: muted });
    expect(screen.getByLabelText(/^Your wrong answer/)).toHaveStyle({
      backgroundColor: page,
      borderStyle: 'dashed',
    });
  });

  test.each(['en', 'ar'])(
    'explains an English question in Arabic, with the app in %s',
    async language => {
      await pressElement(screen.getByRole('switch', { name: /^Questions in English/ }));
      await pressButton(/^Start/);
      act(() => store.dispatch(updatePreferences({ language })));
      const { promptEn, explainAr } = getShownQuestion(store);

      await answerCorrectly(store);

      expect(screen.getByText(promptEn)).toBeOnTheScreen();
      expect(getByArabicText(explainAr)).toBeOnTheScreen();
    },
  );
});

describe('the result', () => {
  test('says how many more answers a fail needed', async () => {
    await playQuiz(2);

    expect(screen.getByLabelText('2 more to reach 70%')).toBeOnTheScreen();
  });

  test('compares the score with the previous one', async () => {
    await playQuiz(2);
    await pressButton('Close');

    await playQuiz(4);

    expect(screen.getByLabelText('+40 points 40% last time')).toBeOnTheScreen();
  });

  test('offers practice in the rule that was missed', async () => {
    const missedQuestion = await playQuiz(4);

    await pressButton('Practise this topic');

    const getRuleId = ({ id }) => questionSummaryCatalog.getById(id).ruleId;
    expect(getRuleId(getShownQuestion(store))).toBe(getRuleId(missedQuestion));
  });
});
