import type { IconName } from '../../../components/common/Icon';
import { ListGroup } from '../../../components/common/ListGroup';
import { Section } from '../../../components/common/Section';
import { ChoiceRow } from '../../../components/modals/ChoiceRow';
import { QUANTITIES, type Quantity } from '../../../domain/units/unitPreferences';
import { unitPreferencesSchema } from '../../../domain/units/unitPreferencesSchema';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { updatePreferences } from '../../../store/preferences/preferencesSlice';

const QUANTITY_ICONS: Record<Quantity, IconName> = {
  speed: 'speedometer',
  distance: 'map-marker-distance',
  depth: 'waves-arrow-up',
  pressure: 'gauge',
};

export function UnitsSection() {
  const { t } = useTranslation('units');
  const dispatch = useAppDispatch();
  const units = useAppSelector(state => state.preferences.units);
  return (
    <Section title={t('title')}>
      <ListGroup>
        {QUANTITIES.map(quantity => (
          <ChoiceRow
            key={quantity}
            icon={QUANTITY_ICONS[quantity]}
            title={t(`quantity.${quantity}`)}
            options={unitPreferencesSchema.shape[quantity].options.map(value => ({
              value,
              label: t(`name.${value}`),
            }))}
            value={units[quantity]}
            onChange={unit => dispatch(updatePreferences({ units: { [quantity]: unit } }))}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
