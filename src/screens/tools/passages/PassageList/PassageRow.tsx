import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { ListRow } from '../../../../components/common/ListRow';
import { Pill } from '../../../../components/common/Pill';
import { computeLegs, getTotalDistanceNm } from '../../../../domain/passages/legs';
import type { PassageSummary } from '../../../../store/passages/passageSelectors';
import { layout } from '../../../../styles/layout';
import { SPACING } from '../../../../styles/metrics';
import { usePassageFormats } from '../shared/usePassageFormats';
import { RouteThumbnail } from './RouteThumbnail';

export function PassageRow({ summary, onPress }: { summary: PassageSummary; onPress(): void }) {
  const { t } = useTranslation('passages');
  const { formatTitle, formatDeparture, formatRouteSize } = usePassageFormats();
  const { waypoints, departAtMs, hasUnsavedChanges } = summary;
  const distanceNm = useMemo(() => getTotalDistanceNm(computeLegs(waypoints)), [waypoints]);
  return (
    <ListRow
      leading={<RouteThumbnail waypoints={waypoints} />}
      title={formatTitle(summary)}
      subtitle={formatRouteSize(waypoints.length, distanceNm)}
      onPress={onPress}
    >
      <AppText variant="caption" color="muted">
        {t('departs', { time: formatDeparture(departAtMs) })}
      </AppText>
      {hasUnsavedChanges && (
        <View style={[layout.wrappedRow, styles.status]}>
          <Pill tone="warning" icon="pencil" label={t('unsaved')} />
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  status: { marginTop: SPACING.xs },
});
