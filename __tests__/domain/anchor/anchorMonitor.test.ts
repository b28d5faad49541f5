import fc from 'fast-check';
import {
  applyFix,
  createMonitor,
  evaluateMonitor,
  silenceMonitor,
} from '../../../src/domain/anchor/anchorMonitor';
import { assertProperty } from '../../support/assertProperty';

const DRAG = ['outside', 'outside', 'outside'];
const JUMP = ['jumped', 'jumped', 'jumped'];
const RETURN = ['inside', 'inside', 'inside'];

function applyFixes(monitor, fixClasses, nowMs = 0) {
  return fixClasses.reduce((current, fixClass) => applyFix(current, fixClass, nowMs), monitor);
}

const ARMED = createMonitor(null, 0);
const DRAGGING = applyFixes(ARMED, DRAG);
const SILENCED_DRAG = silenceMonitor(DRAGGING, 0);
const LOST = evaluateMonitor(ARMED, 60_000);
const SILENCED_LOSS = silenceMonitor(LOST, 60_000);

test('alarms exactly when the usable fixes contain three in a row outside', () => {
  const fixClassesArbitrary = fc.array(fc.constantFrom('inside', 'outside', 'weak'), {
    size: 'medium',
    maxLength: 25,
  });
  assertProperty(
    fc.property(fixClassesArbitrary, fixClasses => {
      const usableSequence = fixClasses.filter(fixClass => fixClass !== 'weak').join();
      const expectedCause = usableSequence.includes(DRAG.join()) ? 'dragging' : null;
      expect(applyFixes(ARMED, fixClasses).alarmCause).toBe(expectedCause);
    }),
  );
});

test.each([
  ['one outlier does not alarm', ['inside', 'outside', 'inside'], null],
  ['a weak fix does not count', ['outside', 'outside', 'weak'], null],
  ['a weak fix does not reset the count', ['outside', 'outside', 'weak', 'outside'], 'dragging'],
  ['one jumped outlier does not alarm', ['inside', 'jumped', 'inside'], null],
  ['a jumped outlier does not hide a drag', ['outside', 'outside', 'jumped'], 'dragging'],
  ['three jumped fixes alarm', JUMP, 'positionJumped'],
  ['dragging replaces a jump', [...JUMP, ...DRAG], 'dragging'],
  ['the alarm stays on after a return inside', [...DRAG, ...RETURN], 'dragging'],
])('%s', (_name, fixClasses, expectedCause) => {
  expect(applyFixes(ARMED, fixClasses).alarmCause).toBe(expectedCause);
});

test('the position is lost exactly 60 s after the last usable fix', () => {
  const monitor = applyFix(ARMED, 'inside', 10_000);
  expect(evaluateMonitor(monitor, 69_999).alarmCause).toBeNull();
  expect(evaluateMonitor(monitor, 70_000).alarmCause).toBe('positionLost');
});

test('weak fixes lose the position without the help of a timer', () => {
  const monitor = applyFix(ARMED, 'weak', 59_000);
  expect(applyFix(monitor, 'weak', 60_000).alarmCause).toBe('positionLost');
});

test('dragging replaces a lost position', () => {
  expect(applyFixes(LOST, DRAG, 61_000).alarmCause).toBe('dragging');
});

test('a lost position does not replace dragging', () => {
  expect(evaluateMonitor(DRAGGING, 600_000).alarmCause).toBe('dragging');
});

describe('after dragging is silenced', () => {
  test('it sounds again after exactly 2 minutes outside', () => {
    expect(applyFixes(SILENCED_DRAG, DRAG, 119_999).alarmCause).toBeNull();
    expect(applyFix(SILENCED_DRAG, 'outside', 120_000).alarmCause).toBe('dragging');
  });

  test('it stays silent if the vessel is back inside', () => {
    expect(applyFix(SILENCED_DRAG, 'inside', 120_000).alarmCause).toBeNull();
  });

  test('a new drag after a return alarms without delay', () => {
    expect(applyFixes(SILENCED_DRAG, [...RETURN, ...DRAG], 10_000).alarmCause).toBe('dragging');
  });

  test('one outlier inside does not end the silence', () => {
    expect(applyFixes(SILENCED_DRAG, ['inside', ...DRAG], 10_000).alarmCause).toBeNull();
  });

  test('a jump still alarms', () => {
    expect(applyFixes(SILENCED_DRAG, JUMP, 10_000).alarmCause).toBe('positionJumped');
  });

  test('a lost position still alarms', () => {
    expect(evaluateMonitor(SILENCED_DRAG, 60_000).alarmCause).toBe('positionLost');
  });
});

describe('after a lost position is silenced', () => {
  test('it sounds again after exactly 2 minutes without a fix', () => {
    expect(evaluateMonitor(SILENCED_LOSS, 179_999).alarmCause).toBeNull();
    expect(evaluateMonitor(SILENCED_LOSS, 180_000).alarmCause).toBe('positionLost');
  });

  test('a usable fix restores the 60 s timeout', () => {
    const monitor = applyFix(SILENCED_LOSS, 'inside', 61_000);
    expect(evaluateMonitor(monitor, 121_000).alarmCause).toBe('positionLost');
  });

  test('dragging still alarms', () => {
    expect(applyFixes(SILENCED_LOSS, DRAG, 61_000).alarmCause).toBe('dragging');
  });
});

test('a silenced jump sounds again after exactly 2 minutes', () => {
  const monitor = applyFixes(silenceMonitor(applyFixes(ARMED, JUMP), 0), JUMP, 119_999);
  expect(monitor.alarmCause).toBeNull();
  expect(evaluateMonitor(monitor, 120_000).alarmCause).toBe('positionJumped');
});

test('silencing without an alarm suppresses nothing', () => {
  expect(silenceMonitor(ARMED, 1000)).toEqual(ARMED);
});
