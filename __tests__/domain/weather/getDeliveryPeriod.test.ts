import dayjs from 'dayjs';
import { getDeliveryPeriod } from '../../../src/domain/weather/getDeliveryPeriod';

test.each([
  ['06:00', '2027-01-08T05:59:00', '2027-01-08T06:00', '2027-01-09'],
  ['06:00', '2027-01-08T05:59:58', '2027-01-09T06:00', '2027-01-10'],
  ['06:00', '2027-01-08T06:00:00', '2027-01-09T06:00', '2027-01-10'],
  ['00:00', '2027-12-31T23:30:00', '2028-01-01T00:00', '2028-01-02'],
  ['00:00', '2027-12-31T23:59:58', '2028-01-02T00:00', '2028-01-03'],
])('%s, scheduled at %s, covers %s to %s', (time, now, expectedStart, expectedEnd) => {
  expect(getDeliveryPeriod(time, dayjs(now).valueOf())).toEqual({
    startMs: dayjs(expectedStart).valueOf(),
    endMs: dayjs(expectedEnd).valueOf(),
  });
});
