import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '../../../components/common/AppText';
import { LeftToRight } from '../../../components/common/LeftToRight';
import type { Port } from '../../../domain/tides/port';
import type { SpringNeapCycle } from '../../../domain/tides/springsAndNeaps';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { useTheme } from '../../../styles/theme';
import { useTideFormats } from '../shared/tides/useTideFormats';

/** The last and the next of springs and neaps, with a wedge that widens towards springs. */
export function CycleBar({ port, cycle }: { port: Port; cycle: SpringNeapCycle }) {
  const { t } = useTranslation('tides');
  const { colors } = useTheme();
  const { formatPortDate } = useTideFormats(port);
  const { nextSpringsMs, nextNeapsMs } = cycle;
  const isRangeGrowing = nextSpringsMs < nextNeapsMs;
  const nextMs = Math.min(nextSpringsMs, nextNeapsMs);
  const previousMs = nextMs - Math.abs(nextSpringsMs - nextNeapsMs);
  const describeStage = (isSprings: boolean, timeMs: number) =>
    `${t(isSprings ? 'stage.springs' : 'stage.neaps')} ${formatPortDate(timeMs, 'dayMonth')}`;
  return (
    <LeftToRight style={layout.tightRow}>
      <AppText variant="caption" color="muted" isCompact style={layout.shrink}>
        {describeStage(!isRangeGrowing, previousMs)}
      </AppText>
      <View aria-hidden style={layout.fill}>
        <Svg width="100%" height={8} viewBox="0 0 100 8" preserveAspectRatio="none">
          <Path
            d={isRangeGrowing ? 'M0,3.5L100,0V8L0,4.5Z' : 'M0,0L100,3.5V4.5L0,8Z'}
            fill={colors.primary}
          />
        </Svg>
      </View>
      <AppText variant="caption" weight="semibold" color="primary" isCompact style={layout.shrink}>
        {describeStage(isRangeGrowing, nextMs)}
      </AppText>
    </LeftToRight>
  );
}
