import fc from 'fast-check';
import { parseChannels } from '../../../src/domain/vhf/ownStation';
import { channelSchema } from '../../../src/domain/vhf/vhfEntry';
import { assertProperty } from '../../support/assertProperty';

test.each(['9/16', 'Ch. 9, 16', 'VHF channels 09 and 16', 'القناة ٩ و١٦', ' 9 16 9 '])(
  '%j reads as 09/16',
  text => {
    expect(parseChannels(text)).toEqual({ ok: true, value: '09/16' });
  },
);

test.each(['70', '0', '45', '156.8', '16A', '116'])('%j is refused', text => {
  expect(parseChannels(text)).toEqual({ ok: false, errorCode: 'invalid' });
});

test('whatever is accepted can be stored', () => {
  assertProperty(
    fc.property(fc.string({ unit: fc.constantFrom(...'01268 /,') }), text => {
      const result = parseChannels(text);
      expect(!result.ok || channelSchema.safeParse(result.value).success).toBe(true);
    }),
  );
});
