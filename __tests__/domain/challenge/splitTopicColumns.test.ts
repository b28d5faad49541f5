import { splitTopicColumns } from '../../../src/domain/challenge/classReport';

/** In `topicIds`, a digit is a rule and a letter is a chapter. */
function splitTopicIds(topicIds, weakestId?) {
  const columns = [...topicIds].map(id => ({
    topic: { kind: /\d/.test(id) ? 'rule' : 'chapter', id },
    isWeakest: id === weakestId,
  }));
  return splitTopicColumns(columns, { maxRuleCount: 5, maxMixedCount: 3 }).map(block =>
    block.map(({ topic }) => topic.id).join(''),
  );
}

test.each([
  ['', []],
  ['12a', ['12a']],
  ['123456', ['123', '456']],
  ['12345abcd', ['12345', 'ab', 'cd']],
])('splits the columns "%s" into %j', (topicIds, expectedBlocks) => {
  expect(splitTopicIds(topicIds)).toEqual(expectedBlocks);
});

test('the block of the topic to re-teach is first', () => {
  expect(splitTopicIds('123456ab', '5')).toEqual(['456', '123', 'ab']);
});
