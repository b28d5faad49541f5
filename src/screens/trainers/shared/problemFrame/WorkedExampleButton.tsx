import { findWorkedExample } from '../../../../catalog/workedExamples';
import { RoundButton } from '../../../../components/common/RoundButton';
import type { ExampleKind } from '../../../../domain/problems/workedExamples';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useTranslation } from '../../../../i18n/useTranslation';

/** A header action that opens the book at the worked example of `kind`. */
export function WorkedExampleButton({ kind }: { kind: ExampleKind }) {
  const { t } = useTranslation('problems');
  const navigation = useAppNavigation();

  function openExample() {
    const { chapterId, firstBlockIndex } = findWorkedExample(kind);
    navigation.push('ChapterReader', { chapterId, anchor: String(firstBlockIndex) });
  }

  return (
    <RoundButton
      variant="header"
      icon="book-open-variant"
      label={t('workedExample')}
      onPress={openExample}
    />
  );
}
