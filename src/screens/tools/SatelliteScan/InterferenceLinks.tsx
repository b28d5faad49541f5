import { Badge } from '../../../components/common/Badge';
import { ListGroup } from '../../../components/common/ListGroup';
import { ListRow } from '../../../components/common/ListRow';
import { useActiveSelector } from '../../../hooks/useActiveSelector';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { formatDate } from '../../../i18n/formatDate';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';

export function InterferenceLinks() {
  const { t } = useTranslation(['interference', 'satellites']);
  const { language } = useLanguage();
  const navigation = useAppNavigation();
  const latestMs = useActiveSelector(state => state.interferenceLog[0]?.startMs);
  return (
    <ListGroup>
      <ListRow
        leading={<Badge icon="clipboard-pulse-outline" />}
        title={t('log.title')}
        subtitle={
          latestMs === undefined
            ? t('log.none')
            : t('log.latest', { time: formatDate(latestMs, 'dateTime', language) })
        }
        onPress={() => navigation.navigate('InterferenceLog')}
      />
      <ListRow
        leading={<Badge icon="hexagon-multiple-outline" />}
        title={t('satellites:jammingMap')}
        subtitle={t('satellites:jammingMapHint')}
        onPress={() => navigation.navigate('JammingMap')}
      />
    </ListGroup>
  );
}
