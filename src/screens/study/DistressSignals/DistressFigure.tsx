import { Path } from 'react-native-svg';
import { SignalScene, type SceneFrameProps } from '../../../components/diagrams/SignalScene';
import type { DistressSignal } from '../../../domain/distress/distressSignal';
import { useLanguage } from '../../../i18n/useLanguage';
import { DAY_BACKDROP_COLORS, PAINT_COLORS } from '../../../styles/markColors';
import { useTheme } from '../../../styles/theme';

interface DistressFigureProps extends SceneFrameProps {
  signal: DistressSignal;
}

export function DistressFigure({ signal, isThumbnail }: DistressFigureProps) {
  const { getText } = useLanguage();
  const palette = { ...PAINT_COLORS, sea: DAY_BACKDROP_COLORS[useTheme().name].sea };
  const { isNight, shapes, labels } = signal.picture;
  return (
    <SignalScene
      isNight={isNight}
      isThumbnail={isThumbnail}
      description={getText(signal, 'name')}
      labels={labels.map(label => ({ ...label, color: palette[label.color], weight: 'bold' }))}
    >
      {shapes.map(({ color, ...shape }, index) => (
        <Path
          key={index}
          {...shape}
          fill={shape.strokeWidth ? 'none' : palette[color]}
          stroke={shape.strokeWidth ? palette[color] : 'none'}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </SignalScene>
  );
}
