import { memo, useImperativeHandle } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { Grid } from '../../../../components/common/Grid';
import { LeftToRight } from '../../../../components/common/LeftToRight';
import { Section } from '../../../../components/common/Section';
import { Segments } from '../../../../components/common/Segments';
import { QuantityField } from '../../../../components/fields/QuantityField';
import { hasDisc, type CelestialBody } from '../../../../domain/celestial/body';
import { LIMBS } from '../../../../domain/celestial/correctAltitude';
import type { StoredSight } from '../../../../domain/celestial/fix/sightLog';
import {
  MERIDIAN_BEARINGS,
  type MeridianBearing,
} from '../../../../domain/celestial/meridianAltitude';
import { INDEX_SIDES, SIGHT_METHODS } from '../../../../domain/celestial/observationFields';
import { isPolaris } from '../../../../domain/celestial/polarisLatitude';
import { useTranslation } from '../../../../i18n/useTranslation';
import { layout } from '../../../../styles/layout';
import { SPACING } from '../../../../styles/metrics';
import { ObservationFields } from '../shared/ObservationFields';
import { getSightDraftIds } from '../shared/sightDrafts';
import { useObservationForm } from '../shared/useObservationForm';
import {
  useAltitudeForm,
  useConditionsForm,
  usePredictedBearing,
  type SightFormRefs,
} from './useSightForms';

interface SightFieldsProps {
  editedSight: StoredSight | undefined;
  isSubmitted: boolean;
  formRefs: SightFormRefs;
}

interface AltitudeFieldsProps extends SightFieldsProps {
  body: CelestialBody;
  predictedBearing: MeridianBearing | undefined;
}

const AltitudeFields = memo(function AltitudeFields(props: AltitudeFieldsProps) {
  const { editedSight, isSubmitted, formRefs, body, predictedBearing } = props;
  const { t } = useTranslation('sights');
  const limbOptions = LIMBS.map(value => ({ value, label: t(`limb.${value}`) }));
  const methodOptions = SIGHT_METHODS.map(value => ({ value, label: t(`method.${value}`) }));
  const form = useAltitudeForm(editedSight, predictedBearing);
  useImperativeHandle(formRefs.altitudeRef, () => form);
  const isMeridian = !isPolaris(body) && form.results.method.value === 'meridian';
  return (
    <>
      <Section title={t('sextantAltitude')}>
        {/* An angle reads degrees, then minutes, from left to right in both languages. */}
        <LeftToRight style={styles.angle}>
          <View style={layout.fill}>
            <QuantityField
              label={t('degrees')}
              unit="°"
              style={styles.angleInput}
              {...form.getFieldProps('degrees')}
              isSubmitted={isSubmitted}
            />
          </View>
          <View style={layout.fill}>
            <QuantityField
              label={t('minutes')}
              unit="′"
              style={styles.angleInput}
              {...form.getFieldProps('minutes')}
              isSubmitted={isSubmitted}
            />
          </View>
        </LeftToRight>
      </Section>
      {hasDisc(body) && (
        <Segments label={t('limb')} options={limbOptions} {...form.getChoiceProps('limb')} />
      )}
      {!isPolaris(body) && (
        <Segments label={t('method')} options={methodOptions} {...form.getChoiceProps('method')} />
      )}
      {isMeridian && (
        <Segments
          label={t('meridianBearing')}
          options={MERIDIAN_BEARINGS.map(value => ({
            value,
            label: t(`meridianBearing.${value}`),
          }))}
          {...form.getChoiceProps('meridianBearing')}
        />
      )}
    </>
  );
});

const ConditionFields = memo(function ConditionFields({
  editedSight,
  isSubmitted,
  formRefs,
}: SightFieldsProps) {
  const { t } = useTranslation('sights');
  const form = useConditionsForm(editedSight);
  useImperativeHandle(formRefs.conditionsRef, () => form);
  return (
    <>
      <Section title={t('conditions')}>
        <Grid>
          <QuantityField
            label={t('indexError')}
            unit="′"
            {...form.getFieldProps('indexErrorArcmin')}
            isSubmitted={isSubmitted}
          />
          <QuantityField
            label={t('eyeHeight')}
            {...form.getFieldProps('eyeHeightM')}
            isSubmitted={isSubmitted}
          />
        </Grid>
      </Section>
      <Segments
        label={t('indexSide')}
        options={INDEX_SIDES.map(value => ({ value, label: t(`indexSide.${value}`) }))}
        {...form.getChoiceProps('indexSide')}
      />
      <Grid>
        <QuantityField
          label={t('temperature')}
          unit="°C"
          {...form.getFieldProps('temperatureC')}
          isSubmitted={isSubmitted}
        />
        <QuantityField
          label={t('pressure')}
          {...form.getFieldProps('pressureHpa')}
          isSubmitted={isSubmitted}
        />
      </Grid>
      <AppText variant="caption" color="muted">
        {t('atmosphereHint')}
      </AppText>
    </>
  );
});

export function SightFields(props: SightFieldsProps) {
  const { editedSight, isSubmitted, formRefs } = props;
  const state = useObservationForm(getSightDraftIds(editedSight?.id).observation, editedSight);
  useImperativeHandle(formRefs.observationRef, () => state);
  const predictedBearing = usePredictedBearing(state);
  return (
    <>
      <ObservationFields {...state} isSubmitted={isSubmitted} />
      <AltitudeFields {...props} body={state.body} predictedBearing={predictedBearing} />
      <ConditionFields {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  angle: { flexDirection: 'row', gap: SPACING.md },
  angleInput: { textAlign: 'right' },
});
