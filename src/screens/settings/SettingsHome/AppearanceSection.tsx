import { ListGroup } from '../../../components/common/ListGroup';
import { Section } from '../../../components/common/Section';
import { ChoiceRow } from '../../../components/modals/ChoiceRow';
import { LANGUAGES } from '../../../domain/language';
import { formatPercent } from '../../../domain/text/formatNumbers';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { TEXT_SCALES, THEME_PREFERENCES } from '../../../store/preferences/preferencesSchema';
import { updatePreferences } from '../../../store/preferences/preferencesSlice';
import { ThemePreview } from './ThemePreview';

export function AppearanceSection() {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const settings = useAppSelector(state => state.preferences);
  return (
    <Section title={t('appearance')}>
      <ListGroup>
        <ChoiceRow
          icon="translate"
          title={t('language')}
          options={LANGUAGES.map(value => ({ value, label: t(`language.${value}`) }))}
          value={settings.language}
          onChange={language => dispatch(updatePreferences({ language }))}
        />
        <ChoiceRow
          icon="theme-light-dark"
          title={t('theme')}
          options={THEME_PREFERENCES.map(value => ({
            value,
            label: t(`theme.${value}`),
            description: t(`themeDescription.${value}`),
            picture: <ThemePreview preference={value} />,
          }))}
          value={settings.theme}
          onChange={theme => dispatch(updatePreferences({ theme }))}
        />
        <ChoiceRow
          icon="format-size"
          title={t('textSize')}
          options={TEXT_SCALES.map(value => ({ value, label: formatPercent(value) }))}
          value={settings.textScale}
          onChange={textScale => dispatch(updatePreferences({ textScale }))}
        />
      </ListGroup>
    </Section>
  );
}
