export const STANDARD_NAMES = ['open', 'fog', 'coastal', 'close'] as const;

/** The Rules give no figures for "early" or "safe". These stand in for a master's standing orders. */
export interface Standard {
  /** A smaller CPA is a risk of collision. */
  passingNm: number;
  /** Passing closer than this fails. */
  minPassingNm: number;
  /** Action at this TCPA or more is early. */
  earlyMinutes: number;
  /** Action at a smaller TCPA fails. */
  lateMinutes: number;
  /** From this TCPA, it is apparent that a give-way vessel is not acting. */
  standOnMinutes: number;
  /** The least time that a stand-on vessel allows the give-way vessel for acting. */
  observationMinutes: number;
}

const OPEN_WATER: Standard = {
  passingNm: 1,
  minPassingNm: 0.5,
  earlyMinutes: 8,
  lateMinutes: 5,
  standOnMinutes: 12,
  observationMinutes: 2,
};

export const STANDARDS: Record<(typeof STANDARD_NAMES)[number], Standard> = {
  open: OPEN_WATER,
  fog: { ...OPEN_WATER, passingNm: 1.5, minPassingNm: 1, earlyMinutes: 10, lateMinutes: 6 },
  coastal: {
    passingNm: 0.5,
    minPassingNm: 0.25,
    earlyMinutes: 7,
    lateMinutes: 4,
    standOnMinutes: 10,
    observationMinutes: 2,
  },
  close: {
    passingNm: 0.1,
    minPassingNm: 0.05,
    earlyMinutes: 3,
    lateMinutes: 1.5,
    standOnMinutes: 5,
    observationMinutes: 1,
  },
};
