import type { ViewStyle } from 'react-native';

/** A chart's labels scale with its width, so on a tablet the width is limited. */
export const CHART_STYLE: ViewStyle = { maxWidth: 440, alignSelf: 'center' };
