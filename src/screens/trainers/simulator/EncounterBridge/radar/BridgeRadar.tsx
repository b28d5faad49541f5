import { useState } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { AppText } from '../../../../../components/common/AppText';
import { Icon, type IconName } from '../../../../../components/common/Icon';
import { LeftToRight } from '../../../../../components/common/LeftToRight';
import { Touchable, type TouchableProps } from '../../../../../components/common/Touchable';
import { getItemAt } from '../../../../../domain/arrays';
import { useTranslation } from '../../../../../i18n/useTranslation';
import { layout } from '../../../../../styles/layout';
import { MIN_TOUCH_SIZE, RADIUS } from '../../../../../styles/metrics';
import { createThemedStyles } from '../../../../../styles/theme';
import { useIsExamMode } from '../../shared/useIsExamMode';
import { useBridgeSelector } from '../bridgeStore';
import type { BridgeMotion } from '../useBridgeMotion';
import { EchoButton } from './EchoButton';
import { ScopeCanvas } from './ScopeCanvas';
import { createScopeScale, RANGE_SCALES_NM } from './scopeScale';
import { TrialVectors } from './TrialVectors';

interface CornerButtonProps extends TouchableProps {
  icon: IconName;
  corner: keyof typeof CORNER_STYLES;
}

const CORNER_STYLES = {
  topLeft: { top: 0, left: 0 },
  bottomLeft: { bottom: 0, left: 0, justifyContent: 'flex-end' },
  bottomRight: { bottom: 0, right: 0, justifyContent: 'flex-end', alignItems: 'flex-end' },
} satisfies Record<string, ViewStyle>;

/** A small button in a corner that the scope leaves free. Its touch area has the full size. */
function CornerButton({ icon, corner, ...touchableProps }: CornerButtonProps) {
  const styles = useStyles();
  const isOn = touchableProps['aria-checked'] === true;
  return (
    <Touchable isRepeatable {...touchableProps} style={[styles.corner, CORNER_STYLES[corner]]}>
      <View style={[layout.centered, styles.cornerCircle, isOn && styles.activeCircle]}>
        <Icon name={icon} size={18} color={isOn ? 'onPrimary' : 'text'} />
      </View>
    </Touchable>
  );
}

/** A north-up radar. A wedge shows where the view points. */
export function BridgeRadar({ size, motion }: { size: number; motion: BridgeMotion }) {
  const { t } = useTranslation('simulator');
  const styles = useStyles();
  const isExamMode = useIsExamMode();
  const { targets } = useBridgeSelector(state => state.session.setup);
  const [scaleIndex, setScaleIndex] = useState(() =>
    RANGE_SCALES_NM.findIndex(scaleNm => targets.every(target => target.rangeNm < scaleNm)),
  );
  const [isRelative, setIsRelative] = useState(false);
  const rangeNm = getItemAt(RANGE_SCALES_NM, scaleIndex);
  const scale = createScopeScale(size, rangeNm);
  const vectorMode = isRelative ? 'relative' : 'true';

  return (
    <LeftToRight style={[styles.radar, { width: size, height: size }]}>
      <View style={styles.scope}>
        <View
          accessible
          role="img"
          aria-label={t('radarDescription', { range: rangeNm })}
          style={StyleSheet.absoluteFill}
        >
          <ScopeCanvas
            scale={scale}
            motion={motion}
            vectorMode={isExamMode ? 'none' : vectorMode}
          />
          <AppText variant="micro" color="muted" isCentered isCompact style={styles.range}>
            {t('miles', { value: rangeNm })}
          </AppText>
          <TrialVectors scale={scale} />
        </View>
        {targets.map(
          (target, index) =>
            !target.isHiddenFromRadar && (
              <EchoButton key={index} scale={scale} motion={motion} targetIndex={index} />
            ),
        )}
      </View>
      {!isExamMode && (
        <CornerButton
          icon="vector-line"
          corner="topLeft"
          role="switch"
          aria-label={t('relativeVectors')}
          aria-checked={isRelative}
          onPress={() => setIsRelative(!isRelative)}
        />
      )}
      <CornerButton
        icon="minus"
        corner="bottomLeft"
        aria-label={t('zoomOut')}
        disabled={scaleIndex === RANGE_SCALES_NM.length - 1}
        onPress={() => setScaleIndex(scaleIndex + 1)}
      />
      <CornerButton
        icon="plus"
        corner="bottomRight"
        aria-label={t('zoomIn')}
        disabled={scaleIndex === 0}
        onPress={() => setScaleIndex(scaleIndex - 1)}
      />
    </LeftToRight>
  );
}

const useStyles = createThemedStyles(colors => ({
  radar: { alignSelf: 'center' },
  scope: { flex: 1, overflow: 'hidden', borderRadius: RADIUS.round },
  range: { position: 'absolute', left: 0, right: 0, bottom: '9%' },
  corner: { position: 'absolute', width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  cornerCircle: { width: 28, height: 28, borderRadius: RADIUS.round, backgroundColor: colors.card },
  activeCircle: { backgroundColor: colors.primary },
}));
