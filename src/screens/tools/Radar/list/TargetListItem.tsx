import { memo } from 'react';
import { View } from 'react-native';
import { useIsNarrow } from '../../../../components/frame/useIsNarrow';
import { getDirectionDeg } from '../../../../domain/radar/planeVector';
import { isDangerous, type TrackedTarget } from '../../../../domain/radar/target';
import { formatBearing } from '../../../../domain/text/formatNumbers';
import { useTranslation } from '../../../../i18n/useTranslation';
import type { RadarPicture } from '../../../../store/radar/readRadarPicture';
import { layout } from '../../../../styles/layout';
import { MIN_REGULAR_WIDTH } from '../scope/scopeView';
import { findTarget } from '../target/useTarget';
import { getSilhouetteName } from '../TargetSilhouette';
import { getTargetColorName } from '../targetStyles';
import { useRadarSelector } from '../useRadar';
import { joinDetails, useTargetFormats } from '../useTargetFormats';
import { OwnEchoQuestion } from './OwnEchoQuestion';
import { TargetRow, type TargetRowProps } from './TargetRow';

type RowFormatter = (target: TrackedTarget) => Omit<TargetRowProps, 'onSelect'>;

export function useRowFormatter(): RowFormatter {
  const { t } = useTranslation('radar');
  const formats = useTargetFormats();
  const isNarrow = useIsNarrow(MIN_REGULAR_WIDTH);
  return target => {
    const { id, report, risk, offsetNm, rangeNm, isStale } = target;
    const approach = risk === 'opening' ? null : target.approach;
    const cpaParts = approach && formats.formatCpaParts(approach);
    return {
      targetId: id,
      name: formats.getName(target),
      details: [
        risk === 'closing' || risk === 'aid' ? formats.getTypeName(target) : t(`risk.${risk}`),
        `${formatBearing(getDirectionDeg(offsetNm))}\u00a0·\u00a0${formats.formatRange(rangeNm)}`,
      ].join(isNarrow ? '\n' : ' · '),
      warnings: joinDetails(
        isStale && t('stale'),
        report.isMmsiShared && t('sharedMmsi'),
        report.isOffPosition && t('offPosition'),
      ),
      cpaValue: cpaParts?.value,
      cpaUnit: cpaParts?.unit,
      tcpaText: approach ? formats.formatTcpa(approach) : undefined,
      silhouetteName: getSilhouetteName(target),
      colorName: getTargetColorName(target),
      isDangerous: isDangerous(target),
      isStale,
    };
  };
}

/**
 * A search result's target id, or else an index in the list. A row with an index takes another target
 * when the order changes, so that the list neither renders nor mounts a row.
 */
export type RowKey = string | number;

interface TargetListItemProps extends Pick<TargetRowProps, 'onSelect'> {
  rowKey: RowKey;
  selectTargets(picture: RadarPicture): TrackedTarget[];
  formatRow: RowFormatter;
}

/** Subscribes to its own target, and renders only when a text of its row changes. */
export const TargetListItem = memo(function TargetListItem(props: TargetListItemProps) {
  const { rowKey, selectTargets, formatRow, onSelect } = props;
  const rowProps = useRadarSelector(snapshot => {
    const target =
      typeof rowKey === 'number' ? selectTargets(snapshot)[rowKey] : findTarget(snapshot, rowKey);
    return target && formatRow(target);
  });
  const targetId = rowProps?.targetId;
  const candidate = useRadarSelector(({ ownEchoCandidate }) =>
    ownEchoCandidate?.id === targetId ? ownEchoCandidate : null,
  );
  if (!rowProps) return null;
  const row = <TargetRow {...rowProps} onSelect={onSelect} />;
  if (!candidate) return row;
  return (
    <View style={layout.tightColumn}>
      {row}
      <OwnEchoQuestion candidate={candidate} />
    </View>
  );
});
