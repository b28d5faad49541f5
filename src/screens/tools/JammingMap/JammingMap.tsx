import { weakMapMemoize } from '@reduxjs/toolkit';
import { useState } from 'react';
import { AppText } from '../../../components/common/AppText';
import { Pill } from '../../../components/common/Pill';
import { RoundButton } from '../../../components/common/RoundButton';
import { useHasSidePanel } from '../../../components/frame/pane';
import { BottomSheet } from '../../../components/modals/BottomSheet';
import type { Position } from '../../../domain/geodesy/position';
import { projectJammingCells } from '../../../domain/jamming/jammingCells';
import { formatDate } from '../../../i18n/formatDate';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { JammingLayer } from '../../../map/jamming/JammingLayer';
import type { ReceivedJammingMap } from '../../../store/feeds/fetchFeeds';
import { DataAgeLabel } from '../../shared/feeds/DataAgeLabel';
import { LocatedMap } from '../../shared/map/LocatedMap';
import { PositionMap } from '../../shared/map/PositionMap';
import { SourceRow } from '../../shared/map/SourceRow';
import { useLocatedCamera } from '../../shared/map/useLocatedCamera';
import { JammingExplanation } from './JammingExplanation';
import { JammingLegend } from './JammingLegend';
import { JammingReadout } from './JammingReadout';

const INITIAL_RADIUS_DEG = 2.8;

const getProjectedCells = weakMapMemoize(projectJammingCells);

export function JammingMap({ data }: { data: ReceivedJammingMap }) {
  const { t } = useTranslation('jamming');
  const { language } = useLanguage();
  const hasSidePanel = useHasSidePanel();
  const { camera } = useLocatedCamera(INITIAL_RADIUS_DEG);
  const [selection, setSelection] = useState<Position | null>(null);
  const [isExplanationVisible, setIsExplanationVisible] = useState(false);
  const cells = getProjectedCells(data.cells);
  const start = formatDate(data.windowStartMs, 'weekdayTime', language);
  const end = formatDate(data.windowEndMs, 'weekdayTime', language);

  return (
    <>
      <LocatedMap
        title={t('title')}
        picturePalette="inherit"
        camera={camera}
        renderMap={mapProps => (
          <PositionMap {...mapProps} description={t('description')} selection={selection}>
            <JammingLayer cells={cells} />
          </PositionMap>
        )}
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
      >
        <JammingReadout cells={cells} selection={selection} />
        {cells.length === 0 && <Pill tone="warning" icon="airplane-off" label={t('empty')} />}
        <JammingLegend />
        <AppText variant="caption">{t('caution')}</AppText>
        <AppText variant="caption" color="muted">
          {`${t('subtitle')} · ${t('window', { start, end })}`}
        </AppText>
        <SourceRow attribution={data.attribution}>
          <DataAgeLabel data={data} />
        </SourceRow>
        {hasSidePanel && <JammingExplanation />}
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
