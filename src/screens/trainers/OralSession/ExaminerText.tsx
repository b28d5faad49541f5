import { AppText, type AppTextProps } from '../../../components/common/AppText';
import { LanguageScope } from '../../../components/common/LanguageScope';
import { getLocalizedText, type Bilingual } from '../../../domain/language';
import { useQuestionLanguages } from '../../../hooks/useQuestionLanguages';

interface ExaminerTextProps<Field extends string> extends AppTextProps {
  record: Bilingual<NoInfer<Field>>;
  field: Field;
}

/** A situation or a question, in the language in which the cadet is examined. */
export function ExaminerText<Field extends string>({
  record,
  field,
  ...textProps
}: ExaminerTextProps<Field>) {
  const { questionLanguage } = useQuestionLanguages();
  return (
    <LanguageScope language={questionLanguage}>
      <AppText {...textProps}>{getLocalizedText<Field>(record, field, questionLanguage)}</AppText>
    </LanguageScope>
  );
}
