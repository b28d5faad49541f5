import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/common/Button';
import { Notice } from '../../../../components/common/Notice';
import { getDirectionDeg } from '../../../../domain/radar/planeVector';
import { isDangerous, type TrackedTarget } from '../../../../domain/radar/target';
import { MAX_TRACKING_RANGE_NM } from '../../../../domain/radar/trackTargets';
import { filterItemsByQuery } from '../../../../domain/text/findTextMatches';
import { formatBearing } from '../../../../domain/text/formatNumbers';
import { getSilhouetteName } from '../TargetSilhouette';
import { getTargetColorName } from '../targetStyles';
import { useRadarSnapshot } from '../useRadar';
import { joinDetails, useTargetFormats } from '../useTargetFormats';
import { OwnEchoQuestion } from './OwnEchoQuestion';
import { TargetRow, type TargetRowProps } from './TargetRow';

/** Each listed row is formatted every second, so a busy port is listed a page at a time. */
const PAGE_SIZE = 10;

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

interface TargetListProps {
  /** With a query, the list covers every tracked target, at any range. */
  query: string | null;
  onSelect(targetId: string): void;
}

export function TargetList({ query, onSelect }: TargetListProps) {
  const { t } = useTranslation('radar');
  const formatRow = useRowFormatter();
  const { targets, settings, ownEchoCandidate } = useRadarSnapshot();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const listedTargets =
    query === null
      ? targets.filter(target => target.rangeNm <= settings.rangeNm || isDangerous(target))
      : filterItemsByQuery(targets, query, ({ report }) => [
          report.name ?? '',
          report.mmsi,
          report.callSign ?? '',
        ]);

  if (listedTargets.length === 0) {
    if (query === null) return null;
    return (
      <Notice
        tone="neutral"
        icon="magnify"
        title={t('noMatch.title')}
        message={t('noMatch.message', { value: MAX_TRACKING_RANGE_NM })}
      />
    );
  }
  return (
    <View style={styles.list}>
      {listedTargets.slice(0, shownCount).map(target => (
        <Fragment key={target.id}>
          <TargetRow {...formatRow(target)} onSelect={onSelect} />
          {target === ownEchoCandidate && <OwnEchoQuestion candidate={target} />}
        </Fragment>
      ))}
      {listedTargets.length > shownCount && (
        <Button
          label={t('showMore', { hiddenCount: listedTargets.length - shownCount })}
          variant="text"
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6 },
});
