import { setImmediate as waitForNextTurn } from 'node:timers/promises';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import { countRequestedDays, listLatitudes } from './upstreamBodies';

const CALL_LIMITS = [
  { windowMs: MINUTE_MS, maxCallCount: 600 },
  { windowMs: HOUR_MS, maxCallCount: 5000 },
  { windowMs: DAY_MS, maxCallCount: 10_000 },
];

function computeCost(url) {
  const variableCount = url.searchParams.get('hourly').split(',').length;
  const locationCost = Math.max(
    1,
    (variableCount / 10) * Math.max(1, countRequestedDays(url) / 14),
  );
  return listLatitudes(url).length * locationCost;
}

/** Makes `upstream` answer 429 beyond Open-Meteo's free quota, and to overlapping requests. */
export function enforceProviderLimits(upstream, clock) {
  const usage = { callCount: 0, refusalCount: 0 };
  const charges = [];
  let isServing = false;
  const sumCalls = windowMs =>
    charges
      .filter(({ timeMs }) => timeMs > clock.getNowMs() - windowMs)
      .reduce((sum, { cost }) => sum + cost, 0);

  upstream.respond = async url => {
    const cost = computeCost(url);
    if (
      isServing ||
      CALL_LIMITS.some(limit => sumCalls(limit.windowMs) + cost > limit.maxCallCount)
    ) {
      usage.refusalCount++;
      return { status: 429 };
    }
    charges.push({ timeMs: clock.getNowMs(), cost });
    usage.callCount += cost;
    isServing = true;
    await waitForNextTurn();
    isServing = false;
    return undefined;
  };
  return usage;
}
