import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/domain/time';
import { formatTimeSpan } from '../../src/i18n/formatTimeSpan';

test.each([
  [18 * HOUR_MS + 45 * MINUTE_MS, {}, '18 h 45 min', '18 ساعة و45 دقيقة'],
  [2 * HOUR_MS + 5 * MINUTE_MS, {}, '2 h 5 min', 'ساعتان و5 دقائق'],
  [2 * HOUR_MS + 2 * MINUTE_MS, { grammaticalCase: 'genitive' }, '2 h 2 min', 'ساعتين ودقيقتين'],
  [HOUR_MS, {}, '1 h', 'ساعة'],
  [HOUR_MS - 1, {}, '59 min', '59 دقيقة'],
  [30 * HOUR_MS, {}, '30 h', '30 ساعة'],
  [11 * DAY_MS + 3.5 * HOUR_MS, {}, '11 days 3 h', '11 يومًا و3 ساعات'],
  [3.9 * HOUR_MS, { maxUnitCount: 1 }, '3 h', '3 ساعات'],
  [185 * SECOND_MS, { smallestUnit: 'second' }, '3 min 5 s', '3 دقائق و5 ثوانٍ'],
  [59 * SECOND_MS, {}, '0 min', '0 دقيقة'],
  [-SECOND_MS, { smallestUnit: 'second' }, '0 s', '0 ثانية'],
])('formats %d ms with %j as %s', (spanMs, options, ...expectedTexts) => {
  const texts = ['en', 'ar'].map(language => formatTimeSpan(spanMs, language, options));
  expect(texts.map(text => text.replaceAll('\u00a0', ' '))).toEqual(expectedTexts);
});
