/** The offsets of each sky's colours, from the zenith to the horizon. */
export const SKY_STOP_OFFSETS = [0, 0.5, 0.82, 0.95, 1];

export const HORIZON_COLORS = {
  night: {
    sky: ['#050B1C', '#0A1836', '#122850', '#1A3463', '#203D70'],
    sea: ['#0B1A36', '#050B1C'],
    glow: '#203D70',
    ripple: '#2B4A80',
  },
  twilight: {
    sky: ['#070F26', '#111F4A', '#2B3168', '#54407A', '#8A5478'],
    sea: ['#1B2250', '#070F26'],
    glow: '#B0677A',
    ripple: '#B98AA6',
  },
  dawn: {
    sky: ['#0A1F45', '#12488F', '#2F78BE', '#9DB4CF', '#F6D2A6'],
    sea: ['#16487F', '#0A1F45'],
    glow: '#FFE2B0',
    ripple: '#FFE2B0',
  },
};

export const RESULT_COLORS = {
  ship: '#0B1B38',
  ringGround: '#0A1F45',
  passed: ['#8CF5BC', '#5CE1F0'],
  failed: ['#FFC98A', '#FF9A76'],
} as const;

/** Each carries the dark palette's text at 4.5:1 or more. */
export const VERDICT_GROUNDS = { correct: '#1A6F37', wrong: '#AE2323', unanswered: '#44526A' };
