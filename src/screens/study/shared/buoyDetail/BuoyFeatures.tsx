import { Badge } from '../../../../components/common/Badge';
import { ListGroup } from '../../../../components/common/ListGroup';
import { ListRow } from '../../../../components/common/ListRow';
import type { Buoy } from '../../../../domain/buoys/buoy';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useTranslation } from '../../../../i18n/useTranslation';

export function BuoyFeatures({ buoy }: { buoy: Buoy }) {
  const { t } = useTranslation('buoys');
  const { getText } = useLanguage();
  return (
    <ListGroup>
      <ListRow
        leading={<Badge icon="palette-outline" />}
        title={getText(buoy, 'coloring')}
        subtitle={t('coloring')}
      />
      <ListRow
        leading={<Badge icon="shape-outline" />}
        title={t(`topmark.${buoy.topmark}`)}
        subtitle={t('topmark')}
      />
      {buoy.rhythms.map(rhythm => (
        <ListRow
          key={rhythm.notation}
          leading={<Badge icon="lightbulb-on-outline" />}
          title={rhythm.notation}
          subtitle={getText(rhythm, 'description')}
        />
      ))}
    </ListGroup>
  );
}
