import { View } from 'react-native';
import { Button } from '../../../../components/common/Button';
import type { IconName } from '../../../../components/common/Icon';
import { IconButton } from '../../../../components/common/IconButton';
import { useIsTextLarge } from '../../../../components/common/useTextScale';
import { usePane } from '../../../../components/frame/pane';
import { layout } from '../../../../styles/layout';

const MIN_TWO_LABEL_WIDTH = 360;

interface Action {
  label: string;
  onPress(): void;
}

/** A footer's two buttons on one line. Without room for both labels, the first shows only its icon. */
export function ActionPair({
  secondary,
  primary,
}: {
  secondary: Action & { icon: IconName };
  primary: Action;
}) {
  const { width } = usePane();
  const isNarrow = useIsTextLarge() || width < MIN_TWO_LABEL_WIDTH;
  return (
    <View style={layout.tightRow}>
      {isNarrow ? (
        <IconButton background="tint" {...secondary} />
      ) : (
        <Button variant="outline" {...secondary} />
      )}
      <Button style={layout.fill} {...primary} />
    </View>
  );
}
