import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../../../components/common/Icon';
import { Touchable } from '../../../../../components/common/Touchable';
import { useMapCamera } from '../../../../../map/useMapCamera';
import { RADIUS, SPACING } from '../../../../../styles/metrics';
import { createThemedStyles } from '../../../../../styles/theme';
import { RouteMap, type RouteProps } from '../../shared/RouteMap';

/** Port names would crowd the route at this size. */
const NO_LABELS = [] as const;

/** A still map, so that a drag over it scrolls the list. */
export function MapPreview({ onPress, ...routeProps }: RouteProps & { onPress(): void }) {
  const { t } = useTranslation('passages');
  const styles = useStyles();
  const camera = useMapCamera(routeProps.waypoints);
  return (
    <Touchable aria-label={t('map.open')} onPress={() => onPress()} style={styles.frame}>
      <RouteMap camera={camera} labels={NO_LABELS} isInteractive={false} {...routeProps} />
      <View style={styles.expandIcon}>
        <Icon name="arrow-expand" size={18} color="onSlate" />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: { aspectRatio: 16 / 9, overflow: 'hidden', borderRadius: RADIUS.md },
  expandIcon: {
    position: 'absolute',
    top: SPACING.sm,
    end: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.round,
    backgroundColor: colors.slate,
  },
}));
