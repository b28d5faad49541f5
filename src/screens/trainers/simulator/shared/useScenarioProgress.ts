import { scenarioCatalog } from '../../../../catalog/encounters';
import type { Scenario } from '../../../../domain/encounters/scenario';
import { useAppSelector } from '../../../../hooks/useStore';

type ScenarioStatus = 'new' | 'passed' | 'failed';

/** A scenario's status is that of its latest run. */
export function useScenarioProgress() {
  const resultsById = useAppSelector(state => state.trainerStats.simulator?.latestByItemId);

  function getStatus({ id }: Scenario): ScenarioStatus {
    const result = resultsById?.[id];
    if (!result) return 'new';
    return result.correctCount === result.totalCount ? 'passed' : 'failed';
  }

  /** Returns the easiest scenario not yet passed, or the first of them that follows `current`. */
  function findNextScenario(current?: Scenario): Scenario | undefined {
    const scenarios = [...scenarioCatalog.listAll()].sort(
      (left, right) => left.level - right.level,
    );
    const laterScenarios = current ? scenarios.slice(scenarios.indexOf(current) + 1) : [];
    return [...laterScenarios, ...scenarios].find(
      scenario => scenario !== current && getStatus(scenario) !== 'passed',
    );
  }

  return {
    getStatus,
    countPassed: (scenarios: readonly Scenario[]) =>
      scenarios.filter(scenario => getStatus(scenario) === 'passed').length,
    findNextScenario,
  };
}
