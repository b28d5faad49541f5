import { buildWindBarb } from '../../../src/domain/wind/windBarb';

test('a calm has no shaft', () => {
  expect(buildWindBarb(2, 0, false)).toBeNull();
});

test.each([
  [4, [4.5], 0],
  [24, [9, 9, 4.5], 0],
  [50, [], 1],
  [65, [9, 4.5], 1],
])('%d kn has feathers %j and %d pennants', (speedKn, expectedWidths, expectedPennantCount) => {
  const { lines, pennants } = buildWindBarb(0, -speedKn, false);
  expect(lines.slice(1).map(([, tip]) => tip.x)).toEqual(expectedWidths);
  expect(pennants).toHaveLength(expectedPennantCount);
});

test.each([
  ['north', false, 1],
  ['south', true, -1],
])(
  'a north wind has its feather at the top, towards low pressure in the %s',
  (_name, isSouthern, expectedSign) => {
    const [, [root, tip]] = buildWindBarb(0, -10, isSouthern).lines;
    expect([Math.sign(root.y), Math.sign(tip.x)]).toEqual([-1, expectedSign]);
  },
);
