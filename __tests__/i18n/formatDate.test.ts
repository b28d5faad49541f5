import { formatDate } from '../../src/i18n/formatDate';

test('Monday is spelled without a hamza in Arabic', () => {
  expect(formatDate('2027-01-11T12:00', 'weekday', 'ar')).toBe('الاثنين');
});
