import { createSession, updateSession } from '../../../src/domain/encounters/session';
import {
  buildSignal,
  buildSignalledTurn,
  buildSpeedChange,
  buildTurn,
  listFailures,
  runScenario,
} from '../../support/encounters';

const FOG_SIGNAL = buildSignal(0, 'power-making-way');
const DOUBT = buildSignal(6, 'doubt');
const CROSSING = 'starboard-bow-by-day';
const IGNORED = 'crosser-holds-on';

test.each([
  ['slowing down', CROSSING, [buildSpeedChange(2, 'slow')]],
  [
    'going astern with three short blasts',
    CROSSING,
    [buildSpeedChange(5, 'astern'), buildSignal(5, 'astern-propulsion')],
  ],
  [
    'repeating three short blasts while still going astern',
    CROSSING,
    [
      buildSpeedChange(5, 'astern'),
      ...[5, 7].map(minute => buildSignal(minute, 'astern-propulsion')),
    ],
  ],
  [
    'repeating one short blast during a round turn',
    CROSSING,
    [buildSignalledTurn(3, 360), buildSignal(5, 'altering-to-starboard')],
  ],
  ['a round turn to starboard', CROSSING, [buildSignalledTurn(3, 360)]],
  ['a round turn to port that passes astern', CROSSING, [buildSignalledTurn(2, -360)]],
  [
    'a turn made in quick steps',
    CROSSING,
    [buildSignalledTurn(2, 10), buildTurn(2.25, 10), buildTurn(2.5, 20)],
  ],
  [
    'a signal just before the turn',
    CROSSING,
    [buildSignal(2, 'altering-to-starboard'), buildTurn(2.5, 50)],
  ],
  [
    'a wrong helm order corrected at once',
    'pusher-ahead',
    [buildTurn(1, -30), buildSignalledTurn(1.25, 70)],
  ],
  ['resuming course once clear', CROSSING, [buildSignalledTurn(1, 60), buildTurn(9, -60)]],
  [
    'regaining the track once clear',
    'pusher-ahead',
    [buildSignalledTurn(1, 60), buildSignalledTurn(13, -80)],
  ],
  [
    'one small, early turn that clears an overtaken vessel',
    'slow-ship-ahead',
    [buildSignalledTurn(0.5, 15)],
  ],
  ['a 17(a)(ii) turn to starboard', IGNORED, [DOUBT, buildSignalledTurn(9, 70)]],
  ['a 17(a)(ii) round turn', IGNORED, [DOUBT, buildSignalledTurn(10, 360)]],
  ['a 17(a)(ii) stop', IGNORED, [DOUBT, buildSpeedChange(8, 'stop')]],
  ['a 17(a)(ii) turn to port by a sailing vessel', 'yacht-unseen', [DOUBT, buildTurn(7, -170)]],
  [
    'standing on first in a doubtful meeting',
    'head-on-or-crossing',
    [DOUBT, buildSignalledTurn(7, 60)],
  ],
  ['altering at once in a doubtful meeting', 'head-on-or-crossing', [buildSignalledTurn(0, 40)]],
  ['stopping for an echo on the bow', 'echo-port-bow', [FOG_SIGNAL, buildSpeedChange(2, 'stop')]],
  ['resuming course in fog', 'echo-ahead', [FOG_SIGNAL, buildTurn(1, 70), buildTurn(14, -70)]],
  [
    'a fog signal corrected at once',
    'passing-clear-in-fog',
    [buildSignal(0, 'sailing'), buildSignal(0.5, 'power-making-way')],
  ],
  ['declining to overtake in a channel', 'overtaking-in-channel', [buildSpeedChange(0.5, 'slow')]],
  ['a round turn in a lane', 'ferry-from-starboard', [buildSignalledTurn(1, 360)]],
  ['answering an overtaking signal with doubt', 'asked-to-agree', [buildSignal(1, 'doubt')]],
  [
    'leaving the right angle to give way in a scheme',
    'crossing-the-far-lane',
    [buildSignalledTurn(1, 60)],
  ],
  [
    'slowing to let a ship overtake in a channel',
    'asked-to-agree',
    [buildSignal(0.5, 'overtaking-agreed'), buildSpeedChange(0.5, 'half')],
  ],
  ['crossing well ahead of a deep-draught ship', 'cylinder-to-port', [buildSignalledTurn(1, 30)]],
  [
    'turning to starboard once an echo has drawn forward of the beam',
    'echo-starboard-beam',
    [FOG_SIGNAL, buildSpeedChange(1, 'deadSlow'), buildTurn(12, 40)],
  ],
  [
    'stopping just within 2 minutes of a fog signal',
    'signal-without-echo',
    [FOG_SIGNAL, buildSpeedChange(2, 'stop')],
  ],
  ['giving way while the target is still turning', 'waypoint-turn', [buildSignalledTurn(1.5, 50)]],
  [
    'a stand-on turn just as the target begins hers',
    'port-bow-by-day',
    [buildSignalledTurn(2.25, 60)],
  ],
])('%s passes', (_, scenarioId, orders) => {
  expect(listFailures(scenarioId, orders)).toEqual([]);
});

test.each([
  ['late, Rule 16', CROSSING, [buildSignalledTurn(14, 90)]],
  ['late, Rule 16', CROSSING, [buildSignalledTurn(1, 5), buildSignalledTurn(14, 90)]],
  ['tooSmall, Rule 8(b)', CROSSING, [1, 3, 5, 7].map(minute => buildSignalledTurn(minute, 10))],
  ['crossedAhead, Rule 15', CROSSING, [buildSignalledTurn(1, -30)]],
  ['crossedAhead, Rule 15', CROSSING, [buildSignalledTurn(1, -60)]],
  ['manoeuvreNotSignalled, Rule 34(a)', CROSSING, [buildTurn(1, 50)]],
  ['manoeuvreNotSignalled, Rule 34(a)', CROSSING, [buildSpeedChange(1, 'astern')]],
  ['falseSignal, Rule 34(a)', CROSSING, [buildTurn(1, 50), buildSignal(1, 'altering-to-port')]],
  [
    'falseSignal, Rule 34(a)',
    CROSSING,
    [buildSpeedChange(1, 'stop'), buildSignal(1, 'astern-propulsion')],
  ],
  ['notToStarboard, Rule 14(a)', 'reciprocal-by-day', [buildSpeedChange(1, 'stop')]],
  [
    'notToStarboard, Rule 14(a)',
    'pusher-ahead',
    [buildSignalledTurn(1, 30), buildSignalledTurn(2, -90)],
  ],
  ['notStoodOn, Rule 17(a)(i)', 'port-bow-by-day', [buildSignalledTurn(1, 60)]],
  ['notStoodOn, Rule 17(a)(i)', IGNORED, [buildSignal(0, 'doubt'), buildSignalledTurn(0.5, 60)]],
  ['portForPortVessel, Rule 17(c)', IGNORED, [DOUBT, buildSignalledTurn(7, -70)]],
  ['doubtNotSignalled, Rule 34(d)', IGNORED, [buildSignalledTurn(7, 60)]],
  ['portForVesselAhead, Rule 19(d)(i)', 'echo-port-bow', [FOG_SIGNAL, buildTurn(1, -70)]],
  ['towardsVesselAbaft, Rule 19(d)(ii)', 'echo-starboard-beam', [FOG_SIGNAL, buildTurn(1, 130)]],
  ['signalNotInSight, Rule 34', 'echo-ahead', [FOG_SIGNAL, buildSignalledTurn(1, 60)]],
  ['fogNotSignalled, Rule 35(a)', 'echo-ahead', [buildTurn(1, 60)]],
  ['fogNotSignalled, Rule 35(c)', 'sailing-in-fog', [FOG_SIGNAL, buildTurn(1, 60)]],
  ['notSlowed, Rule 19(e)', 'late-detection', [FOG_SIGNAL, buildTurn(0.5, 60)]],
  ['leftChannel, Rule 9(a)', 'meeting-in-channel', [buildSignalledTurn(1, 40)]],
  ['crossedAhead, Rule 9(b)', 'yacht-at-channel', [buildTurn(0, -35)]],
  [
    'overtakingNotSignalled, Rule 34(c)(i)',
    'overtaking-in-channel',
    [buildSignal(0, 'overtaking-to-starboard'), buildSignalledTurn(1, -15), buildTurn(4, 15)],
  ],
  ['againstFlow, Rule 10(b)(i)', 'overtaking-in-lane', [buildSignalledTurn(1, -30)]],
  ['againstFlow, Rule 10(b)(i)', 'ferry-from-starboard', [buildSignalledTurn(1, 180)]],
  [
    'tooSmall, Rule 8(b)',
    'pusher-ahead',
    [...[1, 2, 3].map(minute => buildSignalledTurn(minute, 10)), buildTurn(12, -30)],
  ],
  ['unsafeDistance, Rule 8(c)', 'boxed-in-to-starboard', [buildSignalledTurn(1, 60)]],
  ['notStoodOn, Rule 17(a)(i)', 'port-bow-by-day', [buildSignalledTurn(4, 60)]],
  ['notStoodOn, Rule 17(a)(i)', 'port-bow-by-day', [buildSignalledTurn(4, -150)]],
  ['doubtNotSignalled, Rule 34(d)', IGNORED, [buildSignalledTurn(7, 60), buildSignal(12, 'doubt')]],
  ['notStoodOn, Rule 17(a)(i)', 'leeward-boat', [buildTurn(0.5, -90)]],
  ['tooSmall, Rule 8(b)', 'reciprocal-by-day', [buildSignalledTurn(1, 10)]],
  [
    'late, Rule 16',
    CROSSING,
    [buildSignalledTurn(1, 30), buildTurn(1.75, -30), buildSignalledTurn(14, 90)],
  ],
  ['crossedAhead, Rule 15', 'waypoint-turn', [buildTurn(0.5, -5), buildSignalledTurn(3, -40)]],
  [
    'fogNotSignalled, Rule 35(a)',
    'passing-clear-in-fog',
    [FOG_SIGNAL, buildSignal(3, 'power-stopped'), buildSignal(9, 'power-making-way')],
  ],
  [
    'notSlowed, Rule 19(e)',
    'late-detection',
    [FOG_SIGNAL, buildSpeedChange(0, 'stop'), buildSpeedChange(0.25, 'full'), buildTurn(0.5, 60)],
  ],
  ['wrongSideOfChannel, Rule 9(a)', 'small-craft-in-channel', [buildSignalledTurn(1, -30)]],
  ['againstFlow, Rule 10(b)(i)', 'ferry-from-starboard', [buildSignalledTurn(1, 140)]],
  ['againstFlow, Rule 10(b)(i)', 'crossing-the-far-lane', [buildSignalledTurn(1, -90)]],
  [
    'notSlowed, Rule 19(e)',
    'signal-without-echo',
    [FOG_SIGNAL, buildSpeedChange(0, 'deadSlow'), buildSpeedChange(2.25, 'full')],
  ],
  [
    'notSlowed, Rule 19(e)',
    'late-detection',
    [
      FOG_SIGNAL,
      buildTurn(0, 60),
      { timeS: 110, speed: 'deadSlow' },
      { timeS: 125, speed: 'full' },
    ],
  ],
  [
    'notToStarboard, Rule 14(a)',
    'reciprocal-by-day',
    [buildSignalledTurn(0.5, 1), buildSpeedChange(0.5, 'stop')],
  ],
  ['notToStarboard, Rule 14(a)', 'pusher-ahead', [buildSignalledTurn(0, 300)]],
  [
    'actionUndone, Rule 8(d)',
    'reciprocal-by-day',
    [buildSignalledTurn(0, 30), buildTurn(1, -29), buildTurn(8, -1)],
  ],
  [
    'late, Rule 16',
    CROSSING,
    [buildSignalledTurn(1, 30), buildTurn(1.75, -29), buildSignalledTurn(14, 90)],
  ],
  [
    'tooSmall, Rule 8(b)',
    IGNORED,
    [
      DOUBT,
      buildSignalledTurn(6, 30),
      buildTurn(6.75, -30),
      ...[8, 9, 10, 11].map(minute => buildSignalledTurn(minute, 20)),
    ],
  ],
  [
    'stoodOnInDoubt, Rule 14(c)',
    'head-on-or-crossing',
    [buildSignal(10, 'doubt'), buildSignalledTurn(10, 90)],
  ],
  [
    'tooSmall, Rule 8(b)',
    IGNORED,
    [buildSignal(6.5, 'doubt'), ...[7, 8, 9, 10, 11].map(minute => buildSignalledTurn(minute, 10))],
  ],
  ['tooSmall, Rule 8(b)', CROSSING, [1, 2, 3].map(minute => buildSignalledTurn(minute, 20))],
  [
    'falseSignal, Rule 34(a)',
    'both-sidelights',
    [buildSignalledTurn(1, -60), buildSignalledTurn(1, 100)],
  ],
])('case %#: "%s" is the only failure in %s', (expectedFailure, scenarioId, orders) => {
  expect(listFailures(scenarioId, orders)).toEqual([expectedFailure]);
});

test.each([25, 29, 30, 35])(
  'a head-on turn to port, reversed after %d s, breaks Rule 14(a)',
  delayS => {
    const { setup, frames } = runScenario('both-sidelights');
    const { orders } = [
      { type: 'giveOrder', command: { turnDeg: -60 } },
      { type: 'giveOrder', command: { signalId: 'altering-to-port' } },
      { type: 'advanceClock', realDurationS: delayS },
      { type: 'giveOrder', command: { turnDeg: 90 } },
      { type: 'giveOrder', command: { signalId: 'altering-to-starboard' } },
    ].reduce(updateSession, createSession(setup, frames[0]));

    expect(listFailures('both-sidelights', orders)).toContain('notToStarboard, Rule 14(a)');
  },
);

test('an action that is undone early fails for that, as well as for the distance', () => {
  expect(listFailures(CROSSING, [buildSignalledTurn(1, 50), buildTurn(2, -50)])).toEqual([
    'actionUndone, Rule 8(d)',
    'unsafeDistance, Rule 8(d)',
  ]);
});

test('standing on into a collision breaks Rule 17(b)', () => {
  expect(listFailures(IGNORED, [DOUBT])).toEqual([
    'stoodOnTooLong, Rule 17(b)',
    'collision, Rule 8(d)',
  ]);
});

test('a vessel in doubt whether it is overtaking may not stand on', () => {
  expect(listFailures('edge-of-the-sector', [DOUBT, buildSignalledTurn(13.5, 120)])).toContain(
    'late, Rule 16',
  );
});

test('agreeing to be overtaken does not permit a turn across the channel', () => {
  const orders = [buildSignal(0.5, 'overtaking-agreed'), buildSignalledTurn(0.5, -360)];
  expect(listFailures('asked-to-agree', orders)).toEqual([
    'notStoodOn, Rule 17(a)(i)',
    'wrongSideOfChannel, Rule 9(a)',
  ]);
});
