import { StyleSheet, View } from 'react-native';
import { Screen } from '../../../components/common/Screen';
import { Segments } from '../../../components/common/Segments';
import { QuantityField } from '../../../components/fields/QuantityField';
import { defineChoiceField } from '../../../domain/forms/fields';
import { CONVERTER_FIELD, convertToAllUnits } from '../../../domain/units/convertToAllUnits';
import { UNIT_FACTORS, type Unit } from '../../../domain/units/convertUnits';
import { QUANTITIES } from '../../../domain/units/unitPreferences';
import { useDraft } from '../../../hooks/useDraft';
import { useForm } from '../../../hooks/useForm';
import { useAppSelector } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { FONT_FAMILIES, TEXT_VARIANTS } from '../../../styles/typography';
import { UnitRow } from './UnitRow';

const FIELDS = { quantity: defineChoiceField(QUANTITIES), value: CONVERTER_FIELD };

export function ConverterScreen() {
  const { t } = useTranslation(['converter', 'tools', 'units']);
  const preferredUnits = useAppSelector(state => state.preferences.units);
  const form = useForm('converter', FIELDS, { value: '1' });
  const quantity = form.results.quantity.value;
  const chosenUnits = useDraft('converterUnits');
  const units = Object.keys(UNIT_FACTORS[quantity]) as Unit[];
  const sourceUnit =
    units.find(unit => unit === chosenUnits.texts[quantity]) ?? preferredUnits[quantity];
  const conversions = convertToAllUnits(quantity, form.values?.value ?? null, sourceUnit);

  return (
    <Screen
      title={t('tools:tool.Converter')}
      headerContent={
        <Segments
          label={t('quantity')}
          options={QUANTITIES.map(value => ({ value, label: t(`quantity.${value}`) }))}
          {...form.getChoiceProps('quantity')}
        />
      }
    >
      <QuantityField
        label={t('value')}
        unit={t(`units:symbol.${sourceUnit}`)}
        hint={t('hint')}
        selectTextOnFocus
        style={styles.input}
        {...form.getFieldProps('value')}
      />
      <View role="radiogroup" aria-label={t('units:title')} style={layout.tightColumn}>
        {conversions.map(({ unit, value }) => (
          <UnitRow
            key={unit}
            unit={unit}
            value={value}
            isSelected={unit === sourceUnit}
            onPress={() => chosenUnits.setTexts({ [quantity]: unit })}
          />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: FONT_FAMILIES.bold, fontSize: TEXT_VARIANTS.display.fontSize },
});
