import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { vesselCatalog } from '../../../../catalog/vessels';
import { Notice } from '../../../../components/common/Notice';
import { Segments } from '../../../../components/common/Segments';
import { findModelOrders } from '../../../../domain/encounters/randomEncounter';
import type { Scenario } from '../../../../domain/encounters/scenario';
import { simulateRun, type Run } from '../../../../domain/encounters/simulation';
import { OrderLog } from './OrderLog';
import { RunReplay } from './RunReplay';

const RUN_NAMES = ['own', 'model'] as const;

interface ReplaySectionProps {
  ownRun: Run;
  scenario: Scenario | undefined;
}

export function ReplaySection({ ownRun, scenario }: ReplaySectionProps) {
  const { t } = useTranslation('debrief');
  const [runName, setRunName] = useState<(typeof RUN_NAMES)[number]>('own');
  const run = useMemo(() => {
    if (runName === 'own') return ownRun;
    const orders = scenario?.modelOrders ?? findModelOrders(ownRun.setup, vesselCatalog.getById);
    return orders && simulateRun(ownRun.setup, orders, vesselCatalog.getById);
  }, [runName, ownRun, scenario]);
  return (
    <>
      <Segments
        label={t('replay')}
        options={RUN_NAMES.map(value => ({ value, label: t(`run.${value}`) }))}
        value={runName}
        onChange={setRunName}
      />
      {run ? (
        <>
          <RunReplay key={runName} run={run} />
          <OrderLog run={run} />
        </>
      ) : (
        <Notice title={t('noModel')} />
      )}
    </>
  );
}
