import { View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText, type AppTextProps } from '../../../components/common/AppText';
import type { WeatherLayer } from '../../../domain/weather/weatherRaster';
import { layout } from '../../../styles/layout';
import { useTheme } from '../../../styles/theme';
import { getScaleColor, getScaleTextColor, WEATHER_SCALES } from '../../../styles/weatherColors';

interface ScaleCellProps extends Pick<AppTextProps, 'variant'> {
  layer: WeatherLayer;
  /** In the unit of the layer's scale. Null has no colour. */
  value: number | null;
  text: string;
  style: StyleProp<ViewStyle>;
}

/** A figure on the colour that the weather map gives its value. */
export function ScaleCell({ layer, value, text, variant, style }: ScaleCellProps) {
  const { name, colors } = useTheme();
  const backgroundColor =
    value === null ? colors.card : getScaleColor(WEATHER_SCALES[name][layer], value);
  const color = value === null ? colors.muted : getScaleTextColor(name, layer, value);
  return (
    <View style={[layout.centered, { backgroundColor }, style]}>
      <AppText
        variant={variant}
        weight="semibold"
        isCompact
        style={{ color, letterSpacing: variant === 'micro' ? -0.5 : 0 }}
      >
        {text}
      </AppText>
    </View>
  );
}
