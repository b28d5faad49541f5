beforeEach(() => {
  jest.useFakeTimers({ now: Date.UTC(2027, 0, 8, 8) });
});
