import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { AppText } from '../../../../components/common/AppText';
import { LeftToRight } from '../../../../components/common/LeftToRight';
import { Section } from '../../../../components/common/Section';
import { Segments } from '../../../../components/common/Segments';
import { useTextScale } from '../../../../components/common/useTextScale';
import { QuantityField } from '../../../../components/fields/QuantityField';
import { ValidatedField } from '../../../../components/fields/ValidatedField';
import {
  ARCMIN_FIELD,
  CLOCK_FIELD,
  defineMagnitudeField,
  getFieldNames,
  isSideMissing,
  type AnswerTexts,
} from '../../../../domain/problems/answerFields';
import type { Answer } from '../../../../domain/problems/problem';
import { useAppDispatch, useAppSelector } from '../../../../hooks/useStore';
import { useTranslation } from '../../../../i18n/useTranslation';
import { updateDraft } from '../../../../store/drafts/draftsSlice';
import { SPACING } from '../../../../styles/metrics';

const MAX_ANSWER_LENGTH = 12;
const MIN_CELL_WIDTH = 132;

interface FormProps {
  draftId: string;
  /** Shown in a field until the cadet changes it. */
  initialTexts?: AnswerTexts;
  isSubmitted: boolean;
}

function AnswerInput({
  answer,
  label,
  draftId,
  initialTexts,
  isSubmitted,
}: FormProps & { answer: Answer<string>; label: string }) {
  const { t } = useTranslation(['problems', 'units']);
  const cellStyle = [styles.cell, { flexBasis: MIN_CELL_WIDTH * useTextScale() }];
  const dispatch = useAppDispatch();
  const names = getFieldNames(answer);
  // Selects this answer's texts alone, so that a keystroke renders no other input.
  const texts = useAppSelector(state => {
    const getText = (name: string) => state.drafts[draftId]?.[name] ?? initialTexts?.[name] ?? '';
    return Object.fromEntries(Object.values(names).map(name => [name, getText(name)]));
  }, shallowEqual);
  const setText = (name: string, text: string) =>
    dispatch(updateDraft({ draftId, texts: { [name]: text } }));
  const { notation, unit, reference = '', sides } = answer.format;
  const getInputProps = (name: string) => ({
    value: texts[name] ?? '',
    onChangeText: (text: string) => setText(name, text),
    maxLength: MAX_ANSWER_LENGTH,
    isSubmitted,
  });

  const magnitudeInput =
    notation === 'clock' ? (
      <ValidatedField
        label={label}
        field={CLOCK_FIELD}
        keyboardType="number-pad"
        placeholder="hhmm"
        describeError={() => t('clockError')}
        {...getInputProps(names.magnitude)}
      />
    ) : (
      <QuantityField
        label={notation === 'degreesMinutes' ? t('degrees') : label}
        aria-label={notation === 'degreesMinutes' ? t('degreesOf', { label }) : label}
        field={defineMagnitudeField(answer)}
        unit={notation === 'decimal' ? unit && t(`units:symbol.${unit}`) : `°${reference}`}
        {...getInputProps(names.magnitude)}
      />
    );
  if (!sides && notation !== 'degreesMinutes')
    return <View style={cellStyle}>{magnitudeInput}</View>;

  return (
    <View style={[styles.cells, styles.fullRow]}>
      {notation === 'degreesMinutes' ? (
        <View style={styles.fullRow}>
          <Section title={label}>
            {/* An angle reads degrees, then minutes, from left to right in both languages. */}
            <LeftToRight style={styles.cells}>
              <View style={cellStyle}>{magnitudeInput}</View>
              <View style={cellStyle}>
                <QuantityField
                  label={t('arcmin')}
                  aria-label={t('arcminOf', { label })}
                  field={ARCMIN_FIELD}
                  unit="′"
                  {...getInputProps(names.arcmin)}
                />
              </View>
            </LeftToRight>
          </Section>
        </View>
      ) : (
        <View style={cellStyle}>{magnitudeInput}</View>
      )}
      {sides && (
        <View style={[cellStyle, styles.sideCell]}>
          {isSubmitted && isSideMissing(answer, texts) && (
            <AppText role="alert" variant="caption" color="danger">
              {t('sideMissing', { first: t(`side.${sides[0]}`), second: t(`side.${sides[1]}`) })}
            </AppText>
          )}
          <Segments<string>
            label={t('sideOf', { label })}
            options={sides.map(side => ({ value: side, label: t(`side.${side}`) }))}
            value={texts[names.side] ?? ''}
            onChange={side => setText(names.side, side)}
          />
        </View>
      )}
    </View>
  );
}

interface AnswerFieldsProps<Name extends string> extends FormProps {
  answers: readonly Answer<Name>[];
  getLabel(name: Name): string;
}

/** The inputs of `answers`, whose texts are kept in the draft `draftId`. */
export function AnswerFields<Name extends string>({
  answers,
  getLabel,
  ...formProps
}: AnswerFieldsProps<Name>) {
  return (
    <View style={styles.cells}>
      {answers.map(answer => (
        <AnswerInput
          key={answer.name}
          answer={answer}
          label={getLabel(answer.name)}
          {...formProps}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  fullRow: { width: '100%' },
  cell: { flexGrow: 1, flexShrink: 1 },
  sideCell: { justifyContent: 'flex-end', gap: SPACING.xs },
});
