import { View, type ViewProps } from 'react-native';

/** A view that is not mirrored in Arabic: for vessels, compasses, flags, time axes and Morse. */
export function LeftToRight({ style, ...viewProps }: ViewProps) {
  return <View style={[style, { direction: 'ltr' }]} {...viewProps} />;
}
