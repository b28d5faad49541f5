import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { RoundButton } from '../../../components/common/RoundButton';
import { InstrumentScreen } from '../../../components/frame/InstrumentScreen';
import type { TrackedTarget } from '../../../domain/radar/target';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { useKeepAwake } from '../../../hooks/useKeepAwake';
import { useSheetItem } from '../../../hooks/useSheetItem';
import { AttributionLink } from '../../shared/feeds/AttributionLink';
import { PositionBanner } from '../../shared/position/PositionBanner';
import { PositionSourcePill } from '../../shared/position/PositionSourcePill';
import { FixPanel } from '../shared/FixPanel';
import { OwnPositionStatus } from '../shared/OwnPositionStatus';
import { DisplayModes } from './DisplayModes';
import { RadarOverlay, RadarScope } from './RadarScope';
import { RadarSettingsSheet } from './RadarSettingsSheet';
import { TargetFeedStatus } from './TargetFeedStatus';
import { TargetList } from './TargetList';
import { TargetSheet } from './TargetSheet';
import { useRadarPicture } from './useRadarPicture';
import { useTargetFormats } from './useTargetFormats';

export function RadarScreen() {
  const { t } = useTranslation(['radar', 'tools']);
  const { listMotionFigures } = useTargetFormats();
  const targetSheet = useSheetItem<string>();
  const [isSettingsVisible, setIsSettingsVisible] = useState(false);
  const picture = useRadarPicture();
  useKeepAwake(useIsScreenActive());

  const { settings, ownPosition, orientation, feed, isLive, targets } = picture;
  const { fix } = ownPosition;
  const isInRange = (target: TrackedTarget) => target.rangeNm <= settings.rangeNm;
  const targetCount = targets.filter(
    target => isInRange(target) && target.risk !== 'ownShip',
  ).length;
  const summary = [
    t(`orientation.${orientation}`),
    t('miles', { value: settings.rangeNm }),
    isLive ? t('targetCount', { count: targetCount }) : t('noData'),
  ].join(' · ');

  return (
    <InstrumentScreen
      title={t('tools:tool.Radar')}
      subtitle={summary}
      actions={
        <RoundButton
          icon="tune"
          variant="header"
          label={t('settings')}
          onPress={() => setIsSettingsVisible(true)}
        />
      }
      sheetPalette="dark"
      renderPicture={area => (
        <RadarScope
          area={area}
          picture={picture}
          summary={summary}
          selectedMmsi={targetSheet.item}
          onSelect={targetSheet.open}
        />
      )}
      overlay={<RadarOverlay picture={picture} />}
    >
      <PositionBanner {...ownPosition} />
      <PositionSourcePill {...ownPosition} />
      <OwnPositionStatus {...ownPosition} />
      <FixPanel fix={fix} figures={listMotionFigures(fix?.sogKn ?? null, picture.ownCourseDeg)} />

      {ownPosition.position && <TargetFeedStatus feed={feed} targetCount={targetCount} />}
      <DisplayModes />
      {orientation !== settings.orientation && (
        <AppText variant="caption" color="muted">
          {t('noCourse')}
        </AppText>
      )}
      <TargetList
        targets={targets.filter(target => isInRange(target) || target.risk === 'close')}
        onSelect={targetSheet.open}
      />
      <AppText variant="caption" color="muted">
        {t('aisOnly')}
      </AppText>
      {feed.data && <AttributionLink attribution={feed.data.attribution} />}
      <TargetSheet
        target={targets.find(target => target.report.mmsi === targetSheet.item)}
        isVisible={targetSheet.isVisible}
        onClose={targetSheet.close}
      />
      <RadarSettingsSheet
        isVisible={isSettingsVisible}
        onClose={() => setIsSettingsVisible(false)}
      />
    </InstrumentScreen>
  );
}
