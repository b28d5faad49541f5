import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../../components/common/Screen';
import { Segments } from '../../../components/common/Segments';
import { QuantityField } from '../../../components/fields/QuantityField';
import { parseBoundedQuantity } from '../../../domain/text/parseBoundedQuantity';
import { CONVERTER_LIMITS, convertToAllUnits } from '../../../domain/units/convertToAllUnits';
import type { Unit } from '../../../domain/units/convertUnits';
import { QUANTITIES, type Quantity } from '../../../domain/units/unitPreferences';
import { useAppSelector } from '../../../hooks/useStore';
import { layout } from '../../../styles/layout';
import { FONT_FAMILIES, TEXT_VARIANTS } from '../../../styles/typography';
import { UnitRow } from './UnitRow';

export function ConverterScreen() {
  const { t } = useTranslation(['converter', 'tools', 'units']);
  const preferredUnits = useAppSelector(state => state.preferences.units);
  const [quantity, setQuantity] = useState<Quantity>('speed');
  const [chosenUnits, setChosenUnits] = useState<Partial<Record<Quantity, Unit>>>({});
  const [text, setText] = useState('1');
  const sourceUnit = chosenUnits[quantity] ?? preferredUnits[quantity];
  const result = parseBoundedQuantity(text, CONVERTER_LIMITS);
  const conversions = convertToAllUnits(quantity, result.ok ? result.value : null, sourceUnit);

  return (
    <Screen
      title={t('tools:tool.Converter')}
      headerContent={
        <Segments
          label={t('quantity')}
          options={QUANTITIES.map(value => ({ value, label: t(`quantity.${value}`) }))}
          value={quantity}
          onChange={setQuantity}
        />
      }
    >
      <QuantityField
        {...CONVERTER_LIMITS}
        label={t('value')}
        unit={t(`units:symbol.${sourceUnit}`)}
        hint={t('hint')}
        value={text}
        selectTextOnFocus
        style={styles.input}
        onChangeText={setText}
      />
      <View role="radiogroup" aria-label={t('units:title')} style={layout.tightColumn}>
        {conversions.map(({ unit, value }) => (
          <UnitRow
            key={unit}
            unit={unit}
            value={value}
            isSelected={unit === sourceUnit}
            onPress={() => setChosenUnits({ ...chosenUnits, [quantity]: unit })}
          />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: FONT_FAMILIES.bold, fontSize: TEXT_VARIANTS.display.fontSize },
});
