import { AppText, type AppTextProps } from '../../../../../components/common/AppText';
import { useObservationText, type BridgeState } from '../bridgeStore';

interface LiveTextProps extends AppTextProps {
  selectText(state: BridgeState): string;
}

/** A reading that renders by itself, and only when its text changes. */
export function LiveText({ selectText, ...textProps }: LiveTextProps) {
  return (
    <AppText isCompact numberOfLines={1} {...textProps}>
      {useObservationText(selectText)}
    </AppText>
  );
}
