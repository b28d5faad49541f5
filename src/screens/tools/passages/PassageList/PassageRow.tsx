import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { ListGroup } from '../../../../components/common/ListGroup';
import { ListRow } from '../../../../components/common/ListRow';
import { Pill } from '../../../../components/common/Pill';
import { computeLegs, getTotalDistanceNm } from '../../../../domain/passages/legs';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useTranslation } from '../../../../i18n/useTranslation';
import type { PassageSummary } from '../../../../store/passages/passageSelectors';
import { layout } from '../../../../styles/layout';
import { SPACING } from '../../../../styles/metrics';
import { RouteThumbnail } from '../../shared/RouteThumbnail';
import { usePassageFormats } from '../shared/usePassageFormats';

export const PassageRow = memo(function PassageRow(summary: PassageSummary) {
  const navigation = useAppNavigation();
  const { t } = useTranslation('passages');
  const { formatTitle, formatDeparture, formatRouteSize } = usePassageFormats();
  const { waypoints, departAtMs, hasUnsavedChanges, isFollowed } = summary;
  const distanceNm = useMemo(() => getTotalDistanceNm(computeLegs(waypoints)), [waypoints]);
  return (
    <ListGroup>
      <ListRow
        leading={<RouteThumbnail waypoints={waypoints} />}
        title={formatTitle(summary)}
        subtitle={formatRouteSize(waypoints.length, distanceNm)}
        onPress={() =>
          isFollowed && !hasUnsavedChanges
            ? navigation.navigate('PassageUnderWay')
            : navigation.navigate('PassageEditor', { passageId: summary.id })
        }
      >
        <AppText variant="caption" color="muted">
          {t('departs', { time: formatDeparture(departAtMs) })}
        </AppText>
        {(hasUnsavedChanges || isFollowed) && (
          <View style={[layout.wrappedRow, styles.status]}>
            {isFollowed && <Pill tone="success" icon="navigation" label={t('underWay')} />}
            {hasUnsavedChanges && <Pill tone="warning" icon="pencil" label={t('unsaved')} />}
          </View>
        )}
      </ListRow>
    </ListGroup>
  );
});

const styles = StyleSheet.create({
  status: { marginTop: SPACING.xs },
});
