import { StyleSheet } from 'react-native';
import { Button } from '../../../components/common/Button';
import type { ExampleKind } from '../../../domain/problems/workedExamples';
import { useOpenProblem } from '../../../hooks/useOpenProblem';
import { useTranslation } from '../../../i18n/useTranslation';
import { SPACING } from '../../../styles/metrics';

/** Follows a worked example, and opens the trainer on a problem of its kind. */
export function PracticeLink({ kind }: { kind: ExampleKind }) {
  const { t } = useTranslation('problems');
  const openProblem = useOpenProblem();
  return (
    <Button
      variant="outline"
      icon="math-compass"
      label={t('practiseExample')}
      onPress={() => openProblem(kind)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginTop: SPACING.lg },
});
