import { AppText } from '../../../components/common/AppText';
import { Section } from '../../../components/common/Section';
import { Segments } from '../../../components/common/Segments';
import { Slider } from '../../../components/common/Slider';
import { MORSE_OUTPUTS, SPEED_RANGES } from '../../../domain/morse/morseSettings';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { updatePreferences } from '../../../store/preferences/preferencesSlice';

export function OutputSettings() {
  const { t } = useTranslation('morse');
  const dispatch = useAppDispatch();
  const { output, wordsPerMinute } = useAppSelector(state => state.preferences.morse);
  const speedText = t('wordsPerMinute', { count: wordsPerMinute[output] });
  return (
    <>
      <Section title={t('output')}>
        <Segments
          label={t('output')}
          options={MORSE_OUTPUTS.map(value => ({ value, label: t(`output.${value}`) }))}
          value={output}
          onChange={value => dispatch(updatePreferences({ morse: { output: value } }))}
        />
      </Section>
      <Section
        title={t('speed')}
        accessory={
          <AppText color="muted" isCompact>
            {speedText}
          </AppText>
        }
      >
        <Slider
          key={output}
          label={t('speed')}
          value={wordsPerMinute[output]}
          valueText={speedText}
          onChange={value =>
            dispatch(
              updatePreferences({
                morse: { wordsPerMinute: { ...wordsPerMinute, [output]: value } },
              }),
            )
          }
          {...SPEED_RANGES[output]}
        />
      </Section>
    </>
  );
}
