import { useMemo } from 'react';
import { scenarioCatalog } from '../../../../catalog/encounters';
import { vesselCatalog } from '../../../../catalog/vessels';
import { createRandomSetup } from '../../../../domain/encounters/randomEncounter';
import type { EncounterSource } from '../../../../domain/encounters/savedRun';
import type { Scenario, Setup } from '../../../../domain/encounters/scenario';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useTranslation } from '../../../../i18n/useTranslation';

const SEED_COUNT = 100_000;

export function createRandomSource(): EncounterSource {
  return { seed: Math.floor(Math.random() * SEED_COUNT) };
}

export function loadEncounter(source: EncounterSource): { setup: Setup; scenario?: Scenario } {
  if ('seed' in source) return { setup: createRandomSetup(source.seed, vesselCatalog.getById) };
  const scenario = scenarioCatalog.getById(source.scenarioId);
  return { setup: scenario, scenario };
}

/** `scenario` is undefined for a random encounter. */
export function useEncounter(source: EncounterSource) {
  const { t } = useTranslation('simulator');
  const { getText } = useLanguage();
  const { setup, scenario } = useMemo(() => loadEncounter(source), [source]);
  return { setup, scenario, title: scenario ? getText(scenario, 'title') : t('random') };
}
