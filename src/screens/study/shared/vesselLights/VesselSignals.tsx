import { shapeCatalog } from '../../../../catalog/shapes';
import { signalCatalog } from '../../../../catalog/signals';
import { Badge } from '../../../../components/common/Badge';
import { ListGroup } from '../../../../components/common/ListGroup';
import { ListRow } from '../../../../components/common/ListRow';
import { Section } from '../../../../components/common/Section';
import { describeHoists } from '../../../../components/shapes/describeHoists';
import { usePatternDescription } from '../../../../components/sounds/usePatternDescription';
import type { Vessel } from '../../../../domain/lights/vessel';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useTranslation } from '../../../../i18n/useTranslation';
import { Thumbnail } from '../../../shared/Thumbnail';
import { ThumbnailFrame } from '../../../shared/ThumbnailFrame';

function DayShapeRow({ shapeId }: Pick<Vessel, 'shapeId'>) {
  const { t } = useTranslation('shapes');
  const { getText } = useLanguage();
  const navigation = useAppNavigation();
  if (shapeId === undefined) return <ListRow title={t('noShape')} />;
  const shape = shapeCatalog.getById(shapeId);
  return (
    <ListRow
      title={getText(shape, 'name')}
      subtitle={describeHoists(t, shape.hoists)}
      leading={
        <ThumbnailFrame>
          <Thumbnail kind="shape" id={shape.id} />
        </ThumbnailFrame>
      }
      onPress={() => navigation.push('ShapeDetail', { shapeId })}
    />
  );
}

function FogSignalRow({ signalId }: { signalId: string }) {
  const { getText } = useLanguage();
  const navigation = useAppNavigation();
  const signal = signalCatalog.getById(signalId);
  return (
    <ListRow
      title={getText(signal, 'name')}
      subtitle={usePatternDescription(signal.pattern)}
      leading={<Badge icon="bullhorn-outline" />}
      onPress={() => navigation.push('SoundDetail', { signalId })}
    />
  );
}

/** Links to the vessel's day shape and fog signals. */
export function VesselSignals({ vessel }: { vessel: Vessel }) {
  const { t } = useTranslation('lights');
  return (
    <>
      <Section title={t('byDay')}>
        <ListGroup>
          <DayShapeRow shapeId={vessel.shapeId} />
        </ListGroup>
      </Section>
      <Section title={t('inFog')}>
        <ListGroup>
          {vessel.fogSignalIds.map(signalId => (
            <FogSignalRow key={signalId} signalId={signalId} />
          ))}
        </ListGroup>
      </Section>
    </>
  );
}
