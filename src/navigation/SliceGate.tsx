import type { ReactNode } from 'react';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { useAppSelector } from '../hooks/useStore';
import { useTranslation } from '../i18n/useTranslation';
import { selectIsSliceDeferred } from '../store/persistence/storageStatusSlice';

/** Mounts `children` once no shard of `sliceName` is deferred. */
export function SliceGate({ sliceName, children }: { sliceName: string; children: ReactNode }) {
  const { t } = useTranslation('shell');
  const isDeferred = useAppSelector(state => selectIsSliceDeferred(state, sliceName));
  if (!isDeferred) return children;
  return (
    <Screen title={t('loading.title')}>
      <EmptyState title={t('loading.message')} />
    </Screen>
  );
}
