import type { StaticScreenProps } from '@react-navigation/native';
import { nanoid } from '@reduxjs/toolkit';
import { getBodyId } from '../../../../domain/celestial/body';
import type { SextantReading } from '../../../../domain/celestial/correctAltitude';
import { getFixMotion } from '../../../../domain/celestial/fix/run';
import { isSightLogFull, type StoredSight } from '../../../../domain/celestial/fix/sightLog';
import type { Observation } from '../../../../domain/celestial/observation';
import { createSextantReading } from '../../../../domain/celestial/observationFields';
import { isPolaris } from '../../../../domain/celestial/polarisLatitude';
import { TEXTBOOK_SEXTANT_READING } from '../../../../domain/celestial/textbookExample';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../../../hooks/useStore';
import { useTranslation } from '../../../../i18n/useTranslation';
import { readChosenPosition } from '../../../../store/position/readChosenPosition';
import { saveSight } from '../../../../store/sights/sightLogSlice';
import {
  ObservationButton,
  ObservationForm,
  type SubmissionProps,
} from '../shared/ObservationForm';
import { FullLogPage } from './FullLogPage';
import { SightFields } from './SightFields';
import { useSightForms } from './useSightForms';

function PlotButton({
  editedSight,
  ...submission
}: SubmissionProps & { editedSight: StoredSight | undefined }) {
  const { t } = useTranslation('sights');
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { observationState, altitudeForm, conditionsForm, resetForms } = useSightForms(editedSight);
  const { body } = observationState;
  const isMeridian = !isPolaris(body) && altitudeForm.results.method.value === 'meridian';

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
    const { source, fix } = dispatch(readChosenPosition());
    const ownMotion = source === 'gps' ? getFixMotion(fix, timeMs) : null;
    dispatch(saveSight({ sight, ownMotion }));
    resetForms();
    navigation.goBack();
  }

  return (
    <ObservationButton
      {...submission}
      label={t('plot')}
      observationState={observationState}
      reading={
        altitudeForm.values &&
        conditionsForm.values &&
        createSextantReading(altitudeForm.values, conditionsForm.values)
      }
      onSubmit={submitSight}
    />
  );
}

/** With `sightId`, the form corrects that stored sight. */
export function SightFormScreen({ route }: StaticScreenProps<{ sightId: string } | undefined>) {
  const { t } = useTranslation('sights');
  const navigation = useAppNavigation();
  const log = useAppSelector(state => state.sightLog);
  const editedSight = log.sights.find(({ id }) => id === route.params?.sightId);

  if (!editedSight && isSightLogFull(log)) return <FullLogPage sights={log.sights} />;

  return (
    <ObservationForm
      title={t('sight')}
      renderFields={isSubmitted => (
        <SightFields editedSight={editedSight} isSubmitted={isSubmitted} />
      )}
      renderButton={submission => <PlotButton editedSight={editedSight} {...submission} />}
      onShowExample={observation =>
        navigation.navigate('SightWorking', {
          observation,
          reading: TEXTBOOK_SEXTANT_READING,
          meridianBearing: null,
        })
      }
    />
  );
}
