import { Notice } from '../../../../components/common/Notice';
import { Screen } from '../../../../components/common/Screen';
import { MAX_SIGHT_COUNT, type StoredSight } from '../../../../domain/celestial/fix/sightLog';
import { useTranslation } from '../../../../i18n/useTranslation';
import { DeleteSightsButton } from '../shared/DeleteSightsButton';

const DELETION_BATCH_SIZE = 100;

/** Replaces the form for a new sight until the user deletes some of `sights`. */
export function FullLogPage({ sights }: { sights: readonly StoredSight[] }) {
  const { t } = useTranslation(['starFix', 'sights']);
  return (
    <Screen title={t('sights:sight')}>
      <Notice
        tone="warning"
        title={t('full')}
        message={t('full.message', { maxCount: MAX_SIGHT_COUNT })}
      >
        <DeleteSightsButton
          label={t('delete.oldest', { sightCount: DELETION_BATCH_SIZE })}
          sightIds={sights.slice(0, DELETION_BATCH_SIZE).map(({ id }) => id)}
        />
      </Notice>
    </Screen>
  );
}
