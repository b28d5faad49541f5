import { getCelestialBody, starCatalog } from '../../../../catalog/stars';
import { estimatePositionAt } from '../../../../domain/celestial/fix/run';
import type { StoredSight } from '../../../../domain/celestial/fix/sightLog';
import { formatUtDate, type Observation } from '../../../../domain/celestial/observation';
import { defineObservationFields } from '../../../../domain/celestial/observationFields';
import { formatClockTime } from '../../../../domain/clockZone';
import { POSITION_FIELD } from '../../../../domain/forms/fields';
import { formatPosition } from '../../../../domain/geodesy/formatPosition';
import type { Position } from '../../../../domain/geodesy/position';
import { MINUTE_MS } from '../../../../domain/time';
import { useForm } from '../../../../hooks/useForm';
import { useNowMs } from '../../../../hooks/useNowMs';
import { useChosenPosition } from '../../../../hooks/usePosition';

export type ObservationFormState = ReturnType<typeof useObservationForm>;

/** The fields that the sight and compass forms share. `observation` is null until it is valid. */
export function useObservationForm(draftId: string, editedSight?: StoredSight) {
  const chosenPosition = useChosenPosition();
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
  const body = getCelestialBody(form.results.bodyId.value);

  function getDrPosition(timeMs: number): Position | null {
    if (editedSight) return drForm.values?.position ?? null;
    const { position, source, fix } = chosenPosition;
    return source === 'gps' && fix ? estimatePositionAt(fix, timeMs) : position;
  }

  function createObservation(): Observation | null {
    if (!form.values) return null;
    const timeMs = form.values.date + form.values.time;
    const position = getDrPosition(timeMs);
    return position && { body, timeMs, position: { lat: position.lat, lon: position.lon } };
  }

  return {
    form,
    /** A stored sight has its own DR position, which replaces `chosenPosition`. */
    drForm: editedSight && drForm,
    body,
    chosenPosition,
    observation: createObservation(),
    nowMs,
  };
}
