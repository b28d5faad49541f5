import { StyleSheet, View } from 'react-native';
import { Grid } from '../../../components/common/Grid';
import { Screen } from '../../../components/common/Screen';
import { Segments } from '../../../components/common/Segments';
import { QuantityField } from '../../../components/fields/QuantityField';
import { CONVERTER_FIELD, convertToAllUnits } from '../../../domain/units/convertToAllUnits';
import { UNIT_FACTORS, type Unit } from '../../../domain/units/convertUnits';
import { QUANTITIES, type Quantity } from '../../../domain/units/unitPreferences';
import { useDraft } from '../../../hooks/useDraft';
import { useForm } from '../../../hooks/useForm';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { updateDraft } from '../../../store/drafts/draftsSlice';
import { FONT_FAMILIES, TEXT_VARIANTS } from '../../../styles/typography';
import { UnitRow } from './UnitRow';

const DRAFT_ID = 'converter';
const FIELDS = { value: CONVERTER_FIELD };

function Conversions({ quantity }: { quantity: Quantity }) {
  const { t } = useTranslation(['converter', 'units']);
  const preferredUnit = useAppSelector(state => state.preferences.units[quantity]);
  const form = useForm(DRAFT_ID, FIELDS, { value: '1' });
  const chosenUnits = useDraft('converterUnits');
  const units = Object.keys(UNIT_FACTORS[quantity]) as Unit[];
  const sourceUnit = units.find(unit => unit === chosenUnits.texts[quantity]) ?? preferredUnit;
  const conversions = convertToAllUnits(quantity, form.values?.value ?? null, sourceUnit);
  const selectUnit = (unit: Unit) => chosenUnits.setTexts({ [quantity]: unit });

  return (
    <>
      <QuantityField
        label={t('value')}
        unit={t(`units:symbol.${sourceUnit}`)}
        hint={t('hint')}
        selectTextOnFocus
        style={styles.input}
        {...form.getFieldProps('value')}
      />
      <View role="radiogroup" aria-label={t('units:title')}>
        <Grid columnCount={1}>
          {conversions.map(({ unit, value }) => (
            <UnitRow
              key={unit}
              unit={unit}
              value={value}
              isSelected={unit === sourceUnit}
              onSelect={selectUnit}
            />
          ))}
        </Grid>
      </View>
    </>
  );
}

export function ConverterScreen() {
  const { t } = useTranslation(['converter', 'tools']);
  const dispatch = useAppDispatch();
  const chosenQuantity = useAppSelector(state => state.drafts[DRAFT_ID]?.quantity);
  const quantity = QUANTITIES.find(value => value === chosenQuantity) ?? 'speed';
  return (
    <Screen
      title={t('tools:tool.Converter')}
      headerContent={
        <Segments
          label={t('quantity')}
          options={QUANTITIES.map(value => ({ value, label: t(`quantity.${value}`) }))}
          value={quantity}
          onChange={value =>
            dispatch(updateDraft({ draftId: DRAFT_ID, texts: { quantity: value } }))
          }
        />
      }
    >
      <Conversions quantity={quantity} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: FONT_FAMILIES.bold, fontSize: TEXT_VARIANTS.display.fontSize },
});
