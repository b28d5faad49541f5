import type { ReactNode } from 'react';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { useAppSelector } from '../hooks/useStore';
import { useTranslation } from '../i18n/useTranslation';
import type { DataKind } from '../store/persistence/storageFormat';
import { selectHasDeferredData } from '../store/persistence/unloadedDataSelectors';

/** Mounts `children` once no value of `dataKind` is deferred. */
export function DataGate({ dataKind, children }: { dataKind: DataKind; children: ReactNode }) {
  const { t } = useTranslation('shell');
  const isDeferred = useAppSelector(state => selectHasDeferredData(state, dataKind));
  if (!isDeferred) return children;
  return (
    <Screen title={t('loading.title')}>
      <EmptyState title={t('loading.message')} />
    </Screen>
  );
}
