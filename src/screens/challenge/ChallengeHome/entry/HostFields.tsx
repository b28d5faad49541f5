import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pill } from '../../../../components/common/Pill';
import { Section } from '../../../../components/common/Section';
import { Segments } from '../../../../components/common/Segments';
import { CATEGORIES, type Category } from '../../../../domain/category';
import type { ChallengeSettings } from '../../../../domain/challenge/challengeSettings';
import { layout } from '../../../../styles/layout';
import { CATEGORY_ICONS } from '../../../shared/categoryIcons';

const NUMBER_FIELDS = [
  { name: 'questionCount', values: [5, 10, 15, 20, 30] },
  { name: 'secondsPerQuestion', values: [15, 20, 30, 45, 60] },
] as const;

interface HostFieldsProps {
  settings: ChallengeSettings;
  onChange(settings: ChallengeSettings): void;
}

export function HostFields({ settings, onChange }: HostFieldsProps) {
  const { t } = useTranslation(['challenge', 'quiz']);
  const hasAllCategories = settings.categories.length === CATEGORIES.length;
  const chosenCategories = hasAllCategories ? [] : settings.categories;

  /** An empty choice means every category. */
  function setChosenCategories(categories: Category[]) {
    onChange({ ...settings, categories: categories.length > 0 ? categories : [...CATEGORIES] });
  }

  function toggleCategory(category: Category) {
    const otherCategories = chosenCategories.filter(chosenCategory => chosenCategory !== category);
    setChosenCategories(
      chosenCategories.includes(category) ? otherCategories : [...otherCategories, category],
    );
  }

  return (
    <>
      <Section title={t('quiz:categories')}>
        <View style={layout.wrappedRow}>
          <Pill
            icon={hasAllCategories ? 'check' : 'view-grid-outline'}
            label={t('allCategories')}
            isSelected={hasAllCategories}
            onPress={() => setChosenCategories([])}
          />
          {CATEGORIES.map(category => (
            <Pill
              key={category}
              icon={chosenCategories.includes(category) ? 'check' : CATEGORY_ICONS[category]}
              label={t(`quiz:category.${category}`)}
              isSelected={chosenCategories.includes(category)}
              onPress={() => toggleCategory(category)}
            />
          ))}
        </View>
      </Section>
      {NUMBER_FIELDS.map(({ name, values }) => (
        <Section key={name} title={t(name)}>
          <Segments<number>
            label={t(name)}
            options={values.map(value => ({ value, label: String(value) }))}
            value={settings[name]}
            onChange={value => onChange({ ...settings, [name]: value })}
          />
        </Section>
      ))}
    </>
  );
}
