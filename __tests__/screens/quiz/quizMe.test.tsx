import { screen } from '@testing-library/react-native';
import { questionSummaryCatalog } from '../../../src/catalog/questions';
import { ruleHeadingCatalog } from '../../../src/catalog/rules';
import { launchApp, openTab, pressButton } from '../../support/app';
import { getShownQuestion } from '../../support/quiz';

test('every rule and annex has questions', () => {
  const ruleIds = ruleHeadingCatalog.listAll().map(({ id }) => id);
  const askedRuleIds = new Set(questionSummaryCatalog.listAll().map(({ ruleId }) => ruleId));
  expect(ruleIds.filter(id => !askedRuleIds.has(id))).toEqual([]);
});

test.each([
  ['a vessel', 'Study', [/^Lights/, /^Power-driven, 50 m or more/], { ruleId: 'rule-23' }],
  ['a sound signal', 'Study', [/^Sound signals/, /^Doubt signal/], { ruleId: 'rule-34' }],
  ['the buoys', 'Study', [/^Buoys/], { category: 'buoyage' }],
  ['a chapter', 'Books', [/Start reading/], { chapterId: 'handbook-keeping-the-watch' }],
])('"Quiz me" on %s asks about it', async (_page, tabName, buttonNames, expectedFields) => {
  const { store } = await launchApp();
  await openTab(tabName);
  for (const buttonName of buttonNames) await pressButton(buttonName);

  await pressButton('Quiz me');

  const { id, promptEn } = getShownQuestion(store);
  expect(screen.getByText(promptEn)).toBeOnTheScreen();
  expect(questionSummaryCatalog.getById(id)).toMatchObject(expectedFields);
});
