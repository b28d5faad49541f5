import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getDirectionDeg } from '../../../../domain/radar/planeVector';
import { isDangerous, type TrackedTarget } from '../../../../domain/radar/target';
import { formatBearing } from '../../../../domain/text/formatNumbers';
import { layout } from '../../../../styles/layout';
import { useTarget } from '../target/useTarget';
import { getSilhouetteName } from '../TargetSilhouette';
import { getTargetColorName } from '../targetStyles';
import { useRadarSelector } from '../useRadar';
import { joinDetails, useTargetFormats } from '../useTargetFormats';
import { OwnEchoQuestion } from './OwnEchoQuestion';
import { TargetRow, type TargetRowProps } from './TargetRow';

function useRowFormatter(): (target: TrackedTarget) => Omit<TargetRowProps, 'onSelect'> {
  const { t } = useTranslation('radar');
  const formats = useTargetFormats();
  return target => {
    const { id, report, risk, offsetNm, rangeNm, isStale } = target;
    const approach = risk === 'opening' ? null : target.approach;
    const name = formats.getName(target);
    const details = joinDetails(
      risk === 'closing' || risk === 'aid' ? formats.getTypeName(target) : t(`risk.${risk}`),
      formatBearing(getDirectionDeg(offsetNm)),
      formats.formatRange(rangeNm),
    );
    const warnings = joinDetails(
      isStale && t('stale'),
      report.isMmsiShared && t('sharedMmsi'),
      report.isOffPosition && t('offPosition'),
    );
    const cpaParts = approach && formats.formatCpaParts(approach);
    const cpaCaption = approach ? t('inTime', { time: formats.formatTcpa(approach) }) : undefined;
    return {
      targetId: id,
      name,
      details,
      warnings,
      cpaValue: cpaParts?.value,
      cpaUnit: cpaParts?.unit,
      cpaCaption,
      description: joinDetails(
        name,
        details,
        approach && formats.formatCpa(approach),
        cpaCaption,
        warnings,
      ),
      silhouetteName: getSilhouetteName(target),
      colorName: getTargetColorName(target),
      isDangerous: isDangerous(target),
      isStale,
    };
  };
}

/** Subscribes to its own target, so that an update does not render the list. */
export const TargetListItem = memo(function TargetListItem({
  targetId,
  onSelect,
}: Pick<TargetRowProps, 'targetId' | 'onSelect'>) {
  const formatRow = useRowFormatter();
  const target = useTarget(targetId);
  const isOwnEchoCandidate = useRadarSelector(
    snapshot => snapshot.ownEchoCandidate?.id === targetId,
  );
  if (!target) return null;
  const row = <TargetRow {...formatRow(target)} onSelect={onSelect} />;
  if (!isOwnEchoCandidate) return row;
  return (
    <View style={layout.tightColumn}>
      {row}
      <OwnEchoQuestion candidate={target} />
    </View>
  );
});
