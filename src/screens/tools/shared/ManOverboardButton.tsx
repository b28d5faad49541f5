import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { LanguageScope } from '../../../components/common/LanguageScope';
import { Touchable } from '../../../components/common/Touchable';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { raiseManOverboard } from '../../../store/manOverboard/raiseManOverboard';
import { layout } from '../../../styles/layout';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';

interface ManOverboardButtonProps {
  /** `pill` is for a header, and `round` floats over a chart or a scope. */
  shape: 'pill' | 'round';
}

/** One press marks the position and opens the incident. While one is open, the colours invert. */
export function ManOverboardButton({ shape }: ManOverboardButtonProps) {
  const styles = useStyles();
  const { t } = useTranslation('manOverboard');
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isActive = useAppSelector(state => state.manOverboard.incident !== null);
  const color = isActive ? 'emergency' : 'onEmergency';

  function openIncident() {
    dispatch(raiseManOverboard());
    navigation.navigate('ManOverboard');
  }

  return (
    <Touchable
      aria-label={t(isActive ? 'activeButton' : 'title')}
      onPress={openIncident}
      style={[layout.centered, styles.target]}
    >
      <View style={[layout.centered, styles.face, styles[shape], isActive && styles.active]}>
        <Icon name={isActive ? 'alarm-light' : 'lifebuoy'} size={20} color={color} />
        <LanguageScope language="en">
          <AppText variant="caption" weight="bold" color={color} isCompact>
            {t('abbreviation')}
          </AppText>
        </LanguageScope>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: { minHeight: MIN_TOUCH_SIZE },
  face: {
    borderWidth: 2,
    borderRadius: RADIUS.round,
    borderColor: colors.onEmergency,
    backgroundColor: colors.emergency,
  },
  pill: {
    flexDirection: 'row',
    gap: SPACING.xs,
    height: 38,
    marginHorizontal: SPACING.xs,
    paddingHorizontal: 10,
  },
  round: { width: 64, height: 64, boxShadow: '0 2px 8px rgba(0, 0, 0, 0.3)' },
  active: { borderColor: colors.emergency, backgroundColor: colors.onEmergency },
}));
