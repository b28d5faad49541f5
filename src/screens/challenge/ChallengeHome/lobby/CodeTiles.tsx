import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { LeftToRight } from '../../../../components/common/LeftToRight';
import { layout } from '../../../../styles/layout';
import { RADIUS, SPACING } from '../../../../styles/metrics';
import { createThemedStyles } from '../../../../styles/theme';

/** The join code, large enough to read across a classroom. */
export function CodeTiles({ code }: { code: string }) {
  const styles = useStyles();
  const { t } = useTranslation('challenge');
  const characters = [...code];
  return (
    <View
      accessible
      role="img"
      aria-label={t('labelledCode', { code: characters.join(' ') })}
      style={styles.container}
    >
      <AppText variant="caption" color="muted" isCentered isCompact>
        {t('code')}
      </AppText>
      <LeftToRight style={[layout.tightRow, layout.centered]}>
        {characters.map((character, index) => (
          <View key={index} style={[layout.centered, styles.tile]}>
            <AppText
              weight="bold"
              color="primary"
              allowFontScaling={false}
              style={styles.character}
            >
              {character}
            </AppText>
          </View>
        ))}
      </LeftToRight>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { gap: SPACING.xs, paddingBottom: SPACING.sm },
  tile: { width: 64, height: 78, borderRadius: RADIUS.md, backgroundColor: colors.tint },
  character: { fontSize: 46, lineHeight: 70 },
}));
