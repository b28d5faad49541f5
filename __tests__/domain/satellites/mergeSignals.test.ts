import { mergeSignals } from '../../../src/domain/satellites/mergeSignals';

const SIGNAL = {
  constellation: 'gps',
  svid: 5,
  cn0DbHz: 30,
  azimuthDeg: 120,
  elevationDeg: 40,
  isUsedInFix: false,
};

test('counts a satellite on two frequencies once, with its strongest signal', () => {
  const satellites = mergeSignals([
    { ...SIGNAL, isUsedInFix: true },
    { ...SIGNAL, cn0DbHz: 41 },
  ]);
  expect(satellites).toMatchObject([{ id: 'G05', cn0DbHz: 41, status: 'used' }]);
});

test('keeps the same number in two constellations apart', () => {
  const satellites = mergeSignals([{ ...SIGNAL, constellation: 'galileo' }, SIGNAL]);
  expect(satellites.map(satellite => satellite.id)).toEqual(['G05', 'E05']);
});

test('reads a strength of 0 as no signal', () => {
  expect(mergeSignals([{ ...SIGNAL, cn0DbHz: 0 }])).toMatchObject([
    { cn0DbHz: null, status: 'silent' },
  ]);
});

test('reads an azimuth and elevation of 0 as an unknown direction', () => {
  expect(mergeSignals([{ ...SIGNAL, azimuthDeg: 0, elevationDeg: 0 }])).toMatchObject([
    { lookAngles: null, status: 'heard' },
  ]);
});
