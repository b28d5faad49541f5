import { useTranslation } from 'react-i18next';
import { Grid } from '../../../../components/common/Grid';
import { Section } from '../../../../components/common/Section';
import { Segments } from '../../../../components/common/Segments';
import { QuantityField } from '../../../../components/fields/QuantityField';
import { hasDisc } from '../../../../domain/celestial/body';
import { LIMBS } from '../../../../domain/celestial/correctAltitude';
import {
  getEyeHeightLimits,
  hasFractionalDegrees,
  INDEX_SIDES,
  parseSextantReading,
} from '../../../../domain/celestial/observationDraft';
import { TEXTBOOK_SEXTANT_READING } from '../../../../domain/celestial/textbookExample';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useAppSelector } from '../../../../hooks/useStore';
import { ObservationForm } from '../shared/ObservationForm';
import { useObservationDraft } from '../shared/useObservationDraft';

export function SightFormScreen() {
  const { t } = useTranslation(['sights', 'units']);
  const navigation = useAppNavigation();
  const draftState = useObservationDraft();
  const { draft, body, isSubmitted, updateDraft, getQuantityProps } = draftState;
  const preferredUnit = useAppSelector(state => state.preferences.units.depth);
  const eyeHeightUnit = draft.eyeHeightText === '' ? preferredUnit : draft.eyeHeightUnit;

  return (
    <ObservationForm
      title={t('sight')}
      submitLabel={t('reduce')}
      draftState={draftState}
      reading={parseSextantReading(draft)}
      textbookReading={TEXTBOOK_SEXTANT_READING}
      onSubmit={params => navigation.navigate('SightWorking', params)}
    >
      <Section title={t('sextantAltitude')}>
        <Grid>
          <QuantityField
            label={t('degrees')}
            unit="°"
            error={hasFractionalDegrees(draft) ? t('wholeDegrees') : undefined}
            {...getQuantityProps('degreesText')}
          />
          <QuantityField label={t('minutes')} unit="′" {...getQuantityProps('minutesText')} />
        </Grid>
      </Section>
      {hasDisc(body) && (
        <Segments
          label={t('limb')}
          options={LIMBS.map(value => ({ value, label: t(`limb.${value}`) }))}
          value={draft.limb}
          onChange={limb => updateDraft({ limb })}
        />
      )}
      <QuantityField label={t('indexError')} unit="′" {...getQuantityProps('indexErrorText')} />
      <Segments
        label={t('indexSide')}
        options={INDEX_SIDES.map(value => ({ value, label: t(`indexSide.${value}`) }))}
        value={draft.indexSide}
        onChange={indexSide => updateDraft({ indexSide })}
      />
      <QuantityField
        label={t('eyeHeight')}
        unit={t(`units:symbol.${eyeHeightUnit}`)}
        value={draft.eyeHeightText}
        isSubmitted={isSubmitted}
        onChangeText={eyeHeightText => updateDraft({ eyeHeightText, eyeHeightUnit })}
        {...getEyeHeightLimits(eyeHeightUnit)}
      />
    </ObservationForm>
  );
}
