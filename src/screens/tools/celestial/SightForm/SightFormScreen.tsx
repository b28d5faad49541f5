import type { StaticScreenProps } from '@react-navigation/native';
import { nanoid } from '@reduxjs/toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { Grid } from '../../../../components/common/Grid';
import { Section } from '../../../../components/common/Section';
import { Segments } from '../../../../components/common/Segments';
import { QuantityField } from '../../../../components/fields/QuantityField';
import { getBodyId, hasDisc } from '../../../../domain/celestial/body';
import { LIMBS, type SextantReading } from '../../../../domain/celestial/correctAltitude';
import { getFixMotion } from '../../../../domain/celestial/fix/run';
import { isSightLogFull } from '../../../../domain/celestial/fix/sightLog';
import { MERIDIAN_BEARINGS } from '../../../../domain/celestial/meridianAltitude';
import type { Observation } from '../../../../domain/celestial/observation';
import {
  createSextantReading,
  INDEX_SIDES,
  SIGHT_METHODS,
} from '../../../../domain/celestial/observationFields';
import { POLARIS_ID } from '../../../../domain/celestial/polarisLatitude';
import { TEXTBOOK_SEXTANT_READING } from '../../../../domain/celestial/textbookExample';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../../../hooks/useStore';
import { useLanguage } from '../../../../i18n/useLanguage';
import { saveSight } from '../../../../store/sights/sightLogSlice';
import { layout } from '../../../../styles/layout';
import { SPACING } from '../../../../styles/metrics';
import { ObservationForm } from '../shared/ObservationForm';
import { FullLogPage } from './FullLogPage';
import { useSightForms } from './useSightForms';

/** With `sightId`, the form corrects that stored sight. */
export function SightFormScreen({ route }: StaticScreenProps<{ sightId: string } | undefined>) {
  const { t } = useTranslation('sights');
  const { isRtl } = useLanguage();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const log = useAppSelector(state => state.sightLog);
  const editedSight = log.sights.find(({ id }) => id === route.params?.sightId);
  const { observationState, altitudeForm, conditionsForm, resetForms } = useSightForms(editedSight);
  const { body, chosenPosition } = observationState;
  const isPolaris = getBodyId(body) === POLARIS_ID;
  const isMeridian = !isPolaris && altitudeForm.results.method.value === 'meridian';

  function submitSight({ timeMs, position }: Observation, reading: SextantReading) {
    const sight = {
      id: editedSight?.id ?? nanoid(),
      bodyId: getBodyId(body),
      timeMs,
      position,
      reading,
      meridianBearing: isMeridian ? altitudeForm.results.meridianBearing.value : null,
      isExcluded: false,
    };
    const ownMotion =
      chosenPosition.source === 'gps' ? getFixMotion(chosenPosition.fix, timeMs) : null;
    dispatch(saveSight({ sight, ownMotion }));
    resetForms();
    navigation.goBack();
  }

  if (!editedSight && isSightLogFull(log)) return <FullLogPage sights={log.sights} />;

  return (
    <ObservationForm
      title={t('sight')}
      submitLabel={t('plot')}
      observationState={observationState}
      reading={
        altitudeForm.values &&
        conditionsForm.values &&
        createSextantReading(altitudeForm.values, conditionsForm.values)
      }
      forms={[altitudeForm, conditionsForm]}
      onSubmit={submitSight}
      onShowExample={observation =>
        navigation.navigate('SightWorking', {
          observation,
          reading: TEXTBOOK_SEXTANT_READING,
          meridianBearing: null,
        })
      }
    >
      <Section title={t('sextantAltitude')}>
        {/* An angle reads degrees, then minutes, from left to right in both languages. */}
        <View style={[styles.angle, isRtl && styles.reversed]}>
          <View style={layout.fill}>
            <QuantityField
              label={t('degrees')}
              unit="°"
              {...altitudeForm.getFieldProps('degrees')}
            />
          </View>
          <View style={layout.fill}>
            <QuantityField
              label={t('minutes')}
              unit="′"
              {...altitudeForm.getFieldProps('minutes')}
            />
          </View>
        </View>
      </Section>
      {hasDisc(body) && (
        <Segments
          label={t('limb')}
          options={LIMBS.map(value => ({ value, label: t(`limb.${value}`) }))}
          {...altitudeForm.getChoiceProps('limb')}
        />
      )}
      {!isPolaris && (
        <Segments
          label={t('method')}
          options={SIGHT_METHODS.map(value => ({ value, label: t(`method.${value}`) }))}
          {...altitudeForm.getChoiceProps('method')}
        />
      )}
      {isMeridian && (
        <Segments
          label={t('meridianBearing')}
          options={MERIDIAN_BEARINGS.map(value => ({
            value,
            label: t(`meridianBearing.${value}`),
          }))}
          {...altitudeForm.getChoiceProps('meridianBearing')}
        />
      )}
      <Section title={t('conditions')}>
        <Grid>
          <QuantityField
            label={t('indexError')}
            unit="′"
            {...conditionsForm.getFieldProps('indexErrorArcmin')}
          />
          <QuantityField label={t('eyeHeight')} {...conditionsForm.getFieldProps('eyeHeightM')} />
        </Grid>
      </Section>
      <Segments
        label={t('indexSide')}
        options={INDEX_SIDES.map(value => ({ value, label: t(`indexSide.${value}`) }))}
        {...conditionsForm.getChoiceProps('indexSide')}
      />
      <Grid>
        <QuantityField
          label={t('temperature')}
          unit="°C"
          {...conditionsForm.getFieldProps('temperatureC')}
        />
        <QuantityField label={t('pressure')} {...conditionsForm.getFieldProps('pressureHpa')} />
      </Grid>
      <AppText variant="caption" color="muted">
        {t('atmosphereHint')}
      </AppText>
    </ObservationForm>
  );
}

const styles = StyleSheet.create({
  angle: { flexDirection: 'row', gap: SPACING.md },
  reversed: { flexDirection: 'row-reverse' },
});
