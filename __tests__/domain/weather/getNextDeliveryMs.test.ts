import dayjs from 'dayjs';
import { getNextDeliveryMs } from '../../../src/domain/weather/getNextDeliveryMs';

test.each([
  ['06:00', '2027-01-08T05:59:00', '2027-01-08T06:00'],
  ['06:00', '2027-01-08T05:59:58', '2027-01-09T06:00'],
  ['06:00', '2027-01-08T06:00:00', '2027-01-09T06:00'],
  ['00:00', '2027-12-31T23:30:00', '2028-01-01T00:00'],
  ['00:00', '2027-12-31T23:59:58', '2028-01-02T00:00'],
])('%s, scheduled at %s, is delivered at %s', (time, now, expectedTime) => {
  expect(getNextDeliveryMs(time, dayjs(now).valueOf())).toBe(dayjs(expectedTime).valueOf());
});
