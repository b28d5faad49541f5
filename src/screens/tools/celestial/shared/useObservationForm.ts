import { getCelestialBody, starCatalog } from '../../../../catalog/stars';
import { formatUtDate, type Observation } from '../../../../domain/celestial/observation';
import { defineObservationFields } from '../../../../domain/celestial/observationFields';
import { MINUTE_MS } from '../../../../domain/time';
import { useForm } from '../../../../hooks/useForm';
import { useNowMs } from '../../../../hooks/useNowMs';
import { useChosenPosition } from '../../../../hooks/usePosition';

export type ObservationFormState = ReturnType<typeof useObservationForm>;

/** The fields that the sight and compass forms share. `observation` is null until it is valid. */
export function useObservationForm() {
  const chosenPosition = useChosenPosition();
  const todayDate = formatUtDate(useNowMs(MINUTE_MS));
  const fields = defineObservationFields(starCatalog.listAll().map(star => star.id));
  const form = useForm('observation', fields, { date: todayDate });
  const { position } = chosenPosition;
  const { values } = form;
  const body = getCelestialBody(form.results.bodyId.value);
  const observation: Observation | null =
    position && values ? { body, position, timeMs: values.date + values.time } : null;
  return { form, body, chosenPosition, observation, todayDate };
}
