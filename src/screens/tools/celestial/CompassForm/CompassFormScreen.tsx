import { useTranslation } from 'react-i18next';
import { Segments } from '../../../../components/common/Segments';
import { QuantityField } from '../../../../components/fields/QuantityField';
import { COMPASS_TYPES } from '../../../../domain/celestial/checkCompass';
import {
  parseCompassReading,
  VARIATION_SIDES,
} from '../../../../domain/celestial/observationDraft';
import { TEXTBOOK_COMPASS_READING } from '../../../../domain/celestial/textbookExample';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { ObservationForm } from '../shared/ObservationForm';
import { useObservationDraft } from '../shared/useObservationDraft';

export function CompassFormScreen() {
  const { t } = useTranslation('sights');
  const navigation = useAppNavigation();
  const draftState = useObservationDraft();
  const { draft, updateDraft, getQuantityProps } = draftState;

  return (
    <ObservationForm
      title={t('compass')}
      submitLabel={t('check')}
      draftState={draftState}
      reading={parseCompassReading(draft)}
      textbookReading={TEXTBOOK_COMPASS_READING}
      onSubmit={params => navigation.navigate('CompassWorking', params)}
    >
      <Segments
        label={t('compassType')}
        options={COMPASS_TYPES.map(value => ({ value, label: t(`compassType.${value}`) }))}
        value={draft.compassType}
        onChange={compassType => updateDraft({ compassType })}
      />
      <QuantityField
        label={t(`bearing.${draft.compassType}`)}
        unit="°"
        {...getQuantityProps('bearingText')}
      />
      {draft.compassType === 'magnetic' && (
        <>
          <QuantityField label={t('variation')} unit="°" {...getQuantityProps('variationText')} />
          <Segments
            label={t('variationSide')}
            options={VARIATION_SIDES.map(value => ({ value, label: t(`variationSide.${value}`) }))}
            value={draft.variationSide}
            onChange={variationSide => updateDraft({ variationSide })}
          />
        </>
      )}
    </ObservationForm>
  );
}
