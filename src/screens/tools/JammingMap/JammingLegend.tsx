import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { JAMMING_LEVELS } from '../../../domain/jamming/jammingCells';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { SPACING } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';
import { LevelSwatch } from './LevelSwatch';

export function JammingLegend() {
  const { t } = useTranslation('jamming');
  const styles = useStyles();
  return (
    <View style={[layout.wrappedRow, styles.legend]}>
      {JAMMING_LEVELS.map(level => (
        <View key={level} style={styles.entry}>
          <LevelSwatch level={level} size={18} />
          <AppText variant="micro" weight="semibold">
            {t(`level.${level}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  legend: {
    justifyContent: 'space-between',
    gap: SPACING.xs,
    marginVertical: SPACING.xs,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
}));
