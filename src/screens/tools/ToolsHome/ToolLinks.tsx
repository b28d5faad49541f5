import { useWindowDimensions } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Grid } from '../../../components/common/Grid';
import { Icon } from '../../../components/common/Icon';
import { Touchable } from '../../../components/common/Touchable';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';

const LINKS = [
  { routeName: 'SatelliteScan', icon: 'satellite-variant' },
  { routeName: 'TidePorts', icon: 'waves' },
  { routeName: 'Sights', icon: 'star-four-points-outline' },
  { routeName: 'CompassForm', icon: 'compass-outline' },
  { routeName: 'VhfDirectory', icon: 'radio-handheld' },
  { routeName: 'RadioCards', icon: 'lifebuoy' },
  { routeName: 'MorseTrainer', icon: 'dots-horizontal' },
  { routeName: 'Converter', icon: 'swap-horizontal' },
] as const;

/** The tools that have no live value. */
export function ToolLinks() {
  const styles = useStyles();
  const { t } = useTranslation('tools');
  const navigation = useAppNavigation();
  // A tablet then has four columns, which the links fill.
  const columnCount = useWindowDimensions().width >= MAX_CONTENT_WIDTH ? 3 : 2;
  return (
    <Grid columnCount={columnCount}>
      {LINKS.map(({ routeName, icon }) => (
        <Touchable
          key={routeName}
          aria-label={t(`tool.${routeName}`)}
          onPress={() => navigation.navigate(routeName)}
          style={[layout.tightRow, styles.link]}
        >
          <Icon name={icon} size={22} color="primary" />
          <AppText variant="label" style={layout.fill}>
            {t(`tool.${routeName}`)}
          </AppText>
        </Touchable>
      ))}
    </Grid>
  );
}

const useStyles = createThemedStyles(colors => ({
  link: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.md,
    backgroundColor: colors.card,
  },
}));
