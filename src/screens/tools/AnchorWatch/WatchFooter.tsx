import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { useAppDispatch } from '../../../hooks/useStore';
import { startAlarmTest } from '../../../store/anchor/liveAnchorSlice';
import { layout } from '../../../styles/layout';

/** "Test alarm" beside the screen's main button. */
export function WatchFooter(mainButtonProps: ComponentProps<typeof Button>) {
  const { t } = useTranslation('anchor');
  const dispatch = useAppDispatch();
  return (
    <View style={layout.row}>
      <Button
        variant="outline"
        label={t('test')}
        onPress={() => dispatch(startAlarmTest())}
        style={layout.fill}
      />
      <Button {...mainButtonProps} style={layout.fill} />
    </View>
  );
}
