import { getCelestialBody, starCatalog } from '../../../../catalog/stars';
import { estimatePositionAt } from '../../../../domain/celestial/fix/run';
import type { StoredSight } from '../../../../domain/celestial/fix/sightLog';
import { formatUtDate, type Observation } from '../../../../domain/celestial/observation';
import { defineObservationFields } from '../../../../domain/celestial/observationFields';
import { formatClockTime } from '../../../../domain/clockZone';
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
  const body = getCelestialBody(form.results.bodyId.value);

  function createObservation(): Observation | null {
    const { position, source, fix } = chosenPosition;
    if (!position || !form.values) return null;
    const timeMs = form.values.date + form.values.time;
    const { lat, lon } = source === 'gps' && fix ? estimatePositionAt(fix, timeMs) : position;
    return { body, timeMs, position: { lat, lon } };
  }

  return { form, body, chosenPosition, observation: createObservation(), nowMs };
}
