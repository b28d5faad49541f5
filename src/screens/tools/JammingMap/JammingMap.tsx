import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { Pill } from '../../../components/common/Pill';
import { RoundButton } from '../../../components/common/RoundButton';
import { useHasSidePanel } from '../../../components/frame/pane';
import { BottomSheet } from '../../../components/modals/BottomSheet';
import type { Position } from '../../../domain/geodesy/position';
import { projectJammingCells } from '../../../domain/jamming/jammingCells';
import { formatDate } from '../../../i18n/formatDate';
import { useLanguage } from '../../../i18n/useLanguage';
import { JammingLayer } from '../../../map/jamming/JammingLayer';
import type { ReceivedJammingMap } from '../../../store/feeds/fetchFeeds';
import { DataAgeLabel } from '../../shared/feeds/DataAgeLabel';
import { LocatedMap } from '../../shared/map/LocatedMap';
import { SourceRow } from '../../shared/map/SourceRow';
import { useLocatedCamera } from '../../shared/map/useLocatedCamera';
import { JammingExplanation } from './JammingExplanation';
import { JammingLegend } from './JammingLegend';
import { JammingReadout } from './JammingReadout';

const INITIAL_RADIUS_DEG = 2.8;

export function JammingMap({ data }: { data: ReceivedJammingMap }) {
  const { t } = useTranslation('jamming');
  const { language } = useLanguage();
  const hasSidePanel = useHasSidePanel();
  const { own, camera } = useLocatedCamera(INITIAL_RADIUS_DEG);
  const [selection, setSelection] = useState<Position | null>(null);
  const [isExplanationVisible, setIsExplanationVisible] = useState(false);
  const cells = useMemo(() => projectJammingCells(data.cells), [data.cells]);
  const start = formatDate(data.windowStartMs, 'weekdayTime', language);
  const end = formatDate(data.windowEndMs, 'weekdayTime', language);

  return (
    <>
      <LocatedMap
        title={t('title')}
        picturePalette="inherit"
        own={own}
        camera={camera}
        description={t('description')}
        selection={selection}
        onSelect={setSelection}
        buttons={
          !hasSidePanel && (
            <RoundButton
              icon="information-outline"
              label={t('explanation')}
              onPress={() => setIsExplanationVisible(true)}
            />
          )
        }
        panel={
          <>
            <JammingReadout cells={cells} position={selection ?? own.position} />
            {cells.length === 0 && <Pill tone="warning" icon="airplane-off" label={t('empty')} />}
            <JammingLegend />
            <AppText variant="caption" isCompact>
              {t('caution')}
            </AppText>
            <AppText variant="caption" color="muted" isCompact>
              {`${t('subtitle')} · ${t('window', { start, end })}`}
            </AppText>
            <SourceRow attribution={data.attribution}>
              <DataAgeLabel data={data} />
            </SourceRow>
            {hasSidePanel && <JammingExplanation />}
          </>
        }
      >
        <JammingLayer cells={cells} />
      </LocatedMap>
      <BottomSheet
        title={t('explanation')}
        isVisible={isExplanationVisible}
        onClose={() => setIsExplanationVisible(false)}
      >
        <JammingExplanation />
      </BottomSheet>
    </>
  );
}
