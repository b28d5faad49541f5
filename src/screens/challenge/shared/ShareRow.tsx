import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { useFallibleAction } from '../../../hooks/useFallibleAction';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { useStage } from './useStage';

interface ShareRowProps {
  label: string;
  onShare(): Promise<void>;
  /** The screen's main button. */
  children: ReactNode;
}

/** A footer's row of a share button and the main button. */
export function ShareRow({ label, onShare, children }: ShareRowProps) {
  const { t } = useTranslation('challenge');
  const { hasFailed, runAction } = useFallibleAction('challenge.share');
  const { isNarrow } = useStage();
  return (
    <>
      {hasFailed && <Notice tone="danger" title={t('shareFailed')} />}
      <View style={layout.wrappedRow}>
        <Button
          variant="outline"
          icon={isNarrow ? undefined : 'share-variant-outline'}
          label={label}
          onPress={() => runAction(onShare)}
          style={styles.share}
        />
        <View style={styles.main}>{children}</View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  share: { flexGrow: 1 },
  main: { flexGrow: 4, flexShrink: 1 },
});
