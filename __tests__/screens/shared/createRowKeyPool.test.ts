import fc from 'fast-check';
import { createRowKeyPool } from '../../../src/screens/shared/SearchList/createRowKeyPool';
import { assertProperty } from '../../support/assertProperty';

test('an id keeps its key, and a new id takes the key of one that left', () => {
  const assignRowKeys = createRowKeyPool();
  const [firstKey, secondKey] = assignRowKeys(['a', 'b']);
  expect(assignRowKeys(['b', 'c'])).toEqual([secondKey, firstKey]);
});

test('every id has a key of its own', () => {
  const idLists = fc.array(fc.uniqueArray(fc.constantFrom(...'abcdefgh')));
  assertProperty(
    fc.property(idLists, lists => {
      const assignRowKeys = createRowKeyPool();
      for (const ids of lists)
        expect(new Set(assignRowKeys(ids).filter(Number.isInteger)).size).toBe(ids.length);
    }),
  );
});
