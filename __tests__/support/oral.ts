export function createOralSession(mode, cardIds, deadlineMs = null) {
  return {
    mode,
    cardIds,
    deadlineMs,
    isMadeByPointId: {},
    checkedPointIds: null,
    isFinished: false,
  };
}
