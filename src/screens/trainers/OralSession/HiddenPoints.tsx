import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { createRange } from '../../../domain/arrays';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { RADIUS } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';

/** Stands where the key points will be, with an empty ring for each. */
export function HiddenPoints({ pointCount }: { pointCount: number }) {
  const { t } = useTranslation('oral');
  const styles = useStyles();
  return (
    <Card>
      <View aria-hidden style={[layout.wrappedRow, layout.centered]}>
        {createRange(pointCount).map(index => (
          <View key={index} style={[layout.centered, styles.ring]}>
            <AppText variant="label" color="primary" isCompact>
              {index + 1}
            </AppText>
          </View>
        ))}
      </View>
      <AppText variant="label" weight="regular" color="muted" isCentered>
        {t('answerAloud', { count: pointCount })}
      </AppText>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  ring: {
    width: 36,
    height: 36,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    borderRadius: RADIUS.round,
  },
}));
