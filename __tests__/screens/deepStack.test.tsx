import { act, screen } from '@testing-library/react-native';
import { RETAINED_ROUTE_COUNT } from '../../src/navigation/createBoundedRouter';
import { StudyHomeScreen } from '../../src/screens/study/StudyHome/StudyHomeScreen';
import { updatePreferences } from '../../src/store/preferences/preferencesSlice';
import { advanceTime, launchApp, openTab, pressElement } from '../support/app';

const INCLUDING_HIDDEN = { includeHiddenElements: true };
const RULE_NUMBERS = [2, 4, 5, 11, 16, 4, 5, 2];

async function followRuleLinks(intervalMs = 1000) {
  await launchApp();
  const { navigation } = screen.UNSAFE_getByType(StudyHomeScreen).props;
  for (const ruleNumber of RULE_NUMBERS) {
    act(() => navigation.push('RuleDetail', { ruleId: `rule-${ruleNumber}` }));
    await advanceTime(intervalMs);
  }
}

test('following links keeps a bounded number of rules mounted', async () => {
  await followRuleLinks();

  expect(screen.getAllByText('Quiz me', INCLUDING_HIDDEN)).toHaveLength(RETAINED_ROUTE_COUNT);
});

test('links that interrupt their transitions keep one more rule mounted at most', async () => {
  await followRuleLinks(0);

  expect(screen.getAllByText('Quiz me', INCLUDING_HIDDEN).length).toBeLessThanOrEqual(
    RETAINED_ROUTE_COUNT + 1,
  );
});

test.each([1000, 0])(
  'after links %d ms apart, Back visits every rule in reverse order, and then Study home',
  async intervalMs => {
    await followRuleLinks(intervalMs);
    await advanceTime(1000);

    for (const ruleNumber of RULE_NUMBERS.toReversed()) {
      const title = `Rule ${ruleNumber}`;
      expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
      await pressElement(screen.getByLabelText('Back'));
    }

    expect(screen.getByRole('button', { name: /41 rules/ })).toBeOnTheScreen();
  },
);

test('a hidden screen changes its language only when it is shown again', async () => {
  const { store } = await launchApp();
  await openTab('Settings');

  act(() => void store.dispatch(updatePreferences({ language: 'ar' })));
  expect(screen.queryAllByLabelText(/41 rules/, INCLUDING_HIDDEN)).not.toHaveLength(0);

  await pressElement(screen.getAllByRole('tab')[0]);
  expect(screen.queryAllByLabelText(/41 rules/, INCLUDING_HIDDEN)).toHaveLength(0);
});
