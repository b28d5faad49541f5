import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { Section } from '../../../components/common/Section';
import { Segments } from '../../../components/common/Segments';
import { createDrill, DRILL_ROUND_COUNT, type MorseDrill } from '../../../domain/morse/morseDrill';
import { CHARACTER_SETS, GROUP_LENGTHS } from '../../../domain/morse/morseSettings';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { updatePreferences } from '../../../store/preferences/preferencesSlice';
import { OutputSettings } from './OutputSettings';

export function DrillSetup({ onStart }: { onStart(drill: MorseDrill): void }) {
  const { t } = useTranslation('morse');
  const dispatch = useAppDispatch();
  const settings = useAppSelector(state => state.preferences.morse);
  return (
    <>
      <Notice
        icon="ear-hearing"
        title={t('drill.title')}
        message={t('drill.intro', { roundCount: DRILL_ROUND_COUNT })}
      />
      <Section title={t('drill.characterSet')}>
        <Segments
          label={t('drill.characterSet')}
          options={CHARACTER_SETS.map(value => ({ value, label: t(`drill.${value}`) }))}
          value={settings.characterSet}
          onChange={characterSet => dispatch(updatePreferences({ morse: { characterSet } }))}
        />
      </Section>
      <Section title={t('drill.groupLength')}>
        <Segments
          label={t('drill.groupLength')}
          options={GROUP_LENGTHS.map(value => ({ value, label: String(value) }))}
          value={settings.groupLength}
          onChange={groupLength => dispatch(updatePreferences({ morse: { groupLength } }))}
        />
      </Section>
      <OutputSettings />
      <Button
        label={t('drill.start')}
        onPress={() => onStart(createDrill(settings, Math.random))}
      />
    </>
  );
}
