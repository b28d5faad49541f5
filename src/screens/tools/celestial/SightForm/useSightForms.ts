import { createRef, useMemo } from 'react';
import { computeBodyPosition } from '../../../../domain/celestial/computeBodyPosition';
import { STANDARD_ATMOSPHERE } from '../../../../domain/celestial/correctAltitude';
import type { StoredSight } from '../../../../domain/celestial/fix/sightLog';
import type { MeridianBearing } from '../../../../domain/celestial/meridianAltitude';
import {
  ALTITUDE_FIELDS,
  createSextantReading,
  defineConditionFields,
} from '../../../../domain/celestial/observationFields';
import { ARCMIN_PER_DEGREE } from '../../../../domain/geodesy/angles';
import { roundDecimal } from '../../../../domain/text/formatNumbers';
import { useForm } from '../../../../hooks/useForm';
import { useUnits } from '../../../../hooks/useUnits';
import { getSightDraftIds } from '../shared/sightDrafts';
import { useObservationForm, type ObservationFormState } from '../shared/useObservationForm';

function formatInput(value: number): string {
  return String(roundDecimal(value, 2));
}

export function usePredictedBearing({
  body,
  coarsePosition,
  coarseTimeMs,
}: ObservationFormState): MeridianBearing | undefined {
  const decDeg = useMemo(
    () => computeBodyPosition(body, coarseTimeMs).decDeg,
    [body, coarseTimeMs],
  );
  if (!coarsePosition) return undefined;
  return decDeg > coarsePosition.lat ? 'north' : 'south';
}

function formatAltitudeTexts({ reading, meridianBearing }: StoredSight) {
  return {
    degrees: formatInput(Math.floor(reading.sextantAltitudeDeg)),
    minutes: formatInput((reading.sextantAltitudeDeg % 1) * ARCMIN_PER_DEGREE),
    limb: reading.limb,
    ...(meridianBearing && { method: 'meridian', meridianBearing }),
  };
}

export function useAltitudeForm(
  editedSight: StoredSight | undefined,
  predictedBearing: MeridianBearing | undefined,
) {
  return useForm(getSightDraftIds(editedSight?.id).altitude, ALTITUDE_FIELDS, {
    meridianBearing: predictedBearing,
    ...(editedSight && formatAltitudeTexts(editedSight)),
  });
}

export function useConditionsForm(editedSight: StoredSight | undefined) {
  const height = useUnits('depth');
  const pressure = useUnits('pressure');

  function formatConditionTexts({ reading }: StoredSight) {
    const { temperatureC, pressureHpa } = reading.atmosphere ?? STANDARD_ATMOSPHERE;
    return {
      indexErrorArcmin: formatInput(Math.abs(reading.indexErrorArcmin)),
      indexSide: reading.indexErrorArcmin < 0 ? 'off' : 'on',
      eyeHeightM: formatInput(height.convertToDisplay(reading.eyeHeightM)),
      temperatureC: formatInput(temperatureC),
      pressureHpa: formatInput(pressure.convertToDisplay(pressureHpa)),
    };
  }

  return useForm(
    getSightDraftIds(editedSight?.id).conditions,
    defineConditionFields(height.unit, pressure.unit),
    editedSight && formatConditionTexts(editedSight),
  );
}

/** The three parts of the sight form, empty or filled from `editedSight`. */
export function useSightForms(editedSight: StoredSight | undefined) {
  const observationState = useObservationForm(
    getSightDraftIds(editedSight?.id).observation,
    editedSight,
  );
  const altitudeForm = useAltitudeForm(editedSight, usePredictedBearing(observationState));
  return { observationState, altitudeForm, conditionsForm: useConditionsForm(editedSight) };
}

type SightForms = ReturnType<typeof useSightForms>;

export type SightFormRefs = ReturnType<typeof createSightFormRefs>;

/** The fields expose their forms through these, so that the button does not render at each keystroke. */
export function createSightFormRefs() {
  return {
    observationRef: createRef<SightForms['observationState']>(),
    altitudeRef: createRef<SightForms['altitudeForm']>(),
    conditionsRef: createRef<SightForms['conditionsForm']>(),
  };
}

export function readSightForms({
  observationRef,
  altitudeRef,
  conditionsRef,
}: SightFormRefs): SightForms {
  if (!observationRef.current || !altitudeRef.current || !conditionsRef.current)
    throw new Error('readSightForms requires a mounted SightFields');
  return {
    observationState: observationRef.current,
    altitudeForm: altitudeRef.current,
    conditionsForm: conditionsRef.current,
  };
}

export function getSightValues({ observationState, altitudeForm, conditionsForm }: SightForms) {
  const reading =
    altitudeForm.values &&
    conditionsForm.values &&
    createSextantReading(altitudeForm.values, conditionsForm.values);
  return { observationState, reading };
}

/** Keeps what the next sight shares with a new one: the conditions and a picked date. */
export function resetSightForms(forms: SightForms, isEditing: boolean): void {
  const { form } = forms.observationState;
  form.resetForm();
  forms.altitudeForm.resetForm();
  if (isEditing) {
    forms.conditionsForm.resetForm();
  } else if (form.texts.datePickedOn) {
    form.setText('date', form.texts.date);
    form.setText('datePickedOn', form.texts.datePickedOn);
  }
}
