/** Returns the draft ids of the form for a new sight, or for correcting the sight `sightId`. */
export function getSightDraftIds(sightId?: string) {
  const root = `sight/${sightId ?? 'new'}`;
  return {
    root,
    observation: `${root}/observation`,
    altitude: `${root}/altitude`,
    // A new sight's conditions are outside `root`, because they carry over to the next.
    conditions: sightId ? `${root}/conditions` : 'sextantReading',
  };
}
