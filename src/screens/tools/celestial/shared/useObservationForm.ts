import { getCelestialBody, starCatalog } from '../../../../catalog/stars';
import { estimatePositionAt } from '../../../../domain/celestial/fix/run';
import type { StoredSight } from '../../../../domain/celestial/fix/sightLog';
import { formatUtDate, type Observation } from '../../../../domain/celestial/observation';
import { defineObservationFields } from '../../../../domain/celestial/observationFields';
import { formatClockTime } from '../../../../domain/clockZone';
import { POSITION_FIELD } from '../../../../domain/forms/fields';
import { formatPosition } from '../../../../domain/geodesy/formatPosition';
import type { Position } from '../../../../domain/geodesy/position';
import type { ResolvedPosition } from '../../../../domain/location/positionChoice';
import { MINUTE_MS } from '../../../../domain/time';
import { useForm } from '../../../../hooks/useForm';
import { useNowMs } from '../../../../hooks/useNowMs';
import { useCoarseChosenPosition } from '../../shared/useCoarsePosition';

export type ObservationFormState = ReturnType<typeof useObservationForm>;

/** The fields that the sight and compass forms share. Every caller with the same `draftId` sees the same texts. */
export function useObservationForm(draftId: string, editedSight?: StoredSight) {
  const chosenPosition = useCoarseChosenPosition();
  const nowMs = useNowMs(MINUTE_MS);
  const fields = defineObservationFields(starCatalog.listAll().map(star => star.id));
  const initialTexts = editedSight && {
    bodyId: editedSight.bodyId,
    date: formatUtDate(editedSight.timeMs),
    datePickedOn: formatUtDate(nowMs),
    time: formatClockTime(editedSight.timeMs, 0, 'seconds'),
  };
  const form = useForm(draftId, fields, initialTexts ?? { date: formatUtDate(nowMs) });
  const drForm = useForm(
    `${draftId}/dr`,
    { position: POSITION_FIELD },
    editedSight && { position: formatPosition(editedSight.position) },
  );
  const timeMs = form.values ? form.values.date + form.values.time : nowMs;
  return {
    draftId,
    form,
    /** A stored sight has its own DR position, which replaces the chosen one. */
    drForm: editedSight && drForm,
    body: getCelestialBody(form.results.bodyId.value),
    /** This and `coarseTimeMs` change seldom. They serve hints and defaults. */
    coarsePosition: drForm.values?.position ?? chosenPosition,
    coarseTimeMs: Math.round(timeMs / MINUTE_MS) * MINUTE_MS,
    nowMs,
  };
}

/** Returns null while the form is invalid. */
export function createObservation(
  { form, drForm, body }: ObservationFormState,
  { position: chosenPosition, source, fix }: ResolvedPosition,
): Observation | null {
  function getDrPosition(timeMs: number): Position | null {
    if (drForm) return drForm.values?.position ?? null;
    return source === 'gps' && fix ? estimatePositionAt(fix, timeMs) : chosenPosition;
  }

  if (!form.values) return null;
  const timeMs = form.values.date + form.values.time;
  const position = getDrPosition(timeMs);
  return position && { body, timeMs, position: { lat: position.lat, lon: position.lon } };
}
