/** The colours of the trainers' tiles, the same in every theme. */
export const TRAINER_COLORS = {
  simulator: {
    background: [
      [0, '#5AA5E6'],
      [0.46, '#FCE7CC'],
      [0.46, '#3C8BCB'],
      [1, '#0D467F'],
    ],
    sun: '#FFF8E6',
    hull: '#16304F',
    cargo: '#B4532A',
    deck: '#8F4433',
    hatch: '#4C7B6B',
    paint: '#FFFFFF',
    compass: '#0F172A',
    marker: '#FF5722',
  },
  oral: {
    background: [
      [0, '#7DB4EC'],
      [1, '#B5D5F5'],
    ],
    uniform: '#0B2545',
    white: '#FFFFFF',
    skin: '#CE9A73',
    skinShade: '#B57F5B',
    features: '#5A3A26',
    braid: '#F2C14E',
    waveform: '#1565C0',
  },
  plotting: {
    background: [
      [0, '#0B1A2E'],
      [1, '#0C2E3A'],
    ],
    graticule: '#2C5568',
    echo: '#FFD54F',
    relativeTrack: '#5CE1F0',
    vector: '#E2E8F0',
    closestApproach: '#FF7043',
  },
  lights: {
    background: [
      [0, '#050B1C'],
      [0.78, '#234278'],
      [0.78, '#0B1A36'],
      [1, '#050B1C'],
    ],
    hull: '#0A1630',
    rigging: '#3A5686',
  },
  signals: { lamp: '#FFE28A' },
} as const;
