import { format } from 'node:util';

let consoleErrors = [];

beforeEach(() => {
  consoleErrors = [];
  jest.spyOn(console, 'error').mockImplementation((...args) => consoleErrors.push(format(...args)));
});

// An unexpected console error fails the test. A test that expects one installs its own mock.
afterEach(() => {
  expect(consoleErrors).toEqual([]);
});

// React captures a stack for each element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 15;
