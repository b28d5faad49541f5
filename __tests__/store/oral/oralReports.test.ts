import { oralCardCatalog } from '../../../src/catalog/orals';
import { createRange } from '../../../src/domain/arrays';
import { scoreOral } from '../../../src/domain/oral/oralProgress';
import {
  addOralReport,
  MAX_REPORT_COUNT,
  oralFormat,
  oralSlice,
} from '../../../src/store/oral/oralSlice';
import { decodeStoredValue } from '../../../src/store/persistence/storageFormat';
import { createOralSession } from '../../support/oral';

test('practice displaces the oldest practice report, and no mock report', () => {
  const modes = ['full', ...createRange(MAX_REPORT_COUNT + 1).map(() => 'watch')];
  const { reports } = modes
    .map((mode, index) =>
      addOralReport({ ...createOralSession(mode, []), id: String(index), finishedAtMs: index }),
    )
    .reduce(oralSlice.reducer, oralSlice.getInitialState());

  expect(reports.slice(-2).map(report => report.id)).toEqual(['2', '0']);
});

test('a finished session of version 1 becomes a report', () => {
  const practice = { ...createOralSession('rules', ['rules-004']), isFinished: true };
  const text = JSON.stringify({ version: 1, data: { sessions: { mock: null, practice } } });

  expect(decodeStoredValue(oralFormat, text)).toMatchObject({ value: { reports: [practice] } });
});

test('points added to a card do not lower the score of a finished mock', () => {
  const session = {
    ...createOralSession('mock', ['encounters-015']),
    isMadeByPointId: Object.fromEntries(
      [...'abcde'].map(letter => [`encounters-015-${letter}`, true]),
    ),
  };

  expect(scoreOral(session, [oralCardCatalog.getById('encounters-015')])).toEqual({
    correctCount: 5,
    totalCount: 5,
    unreachedCount: 0,
  });
});
