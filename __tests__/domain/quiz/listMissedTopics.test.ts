import { listMissedTopics } from '../../../src/domain/quiz/listMissedTopics';

const CORRECT = { choice: 0, isCorrect: true };
const WRONG = { choice: 1, isCorrect: false };
const TIMED_OUT = { choice: null, isCorrect: false };

function listTopicIds(answersByRuleId) {
  const items = Object.entries(answersByRuleId).flatMap(([questionId, answers]) =>
    answers.map(answer => ({ questionId, answer })),
  );
  return listMissedTopics(items, ruleId => ({ ruleId })).map(({ topic }) => topic.id);
}

test('the rule with the most wrong answers comes first', () => {
  expect(
    listTopicIds({ 'rule-5': [WRONG], 'rule-6': [CORRECT], 'rule-7': [WRONG, CORRECT, WRONG] }),
  ).toEqual(['rule-7', 'rule-5']);
});

test('an unanswered question makes no rule weak', () => {
  expect(listTopicIds({ 'rule-5': [null], 'rule-6': [TIMED_OUT] })).toEqual([]);
});
