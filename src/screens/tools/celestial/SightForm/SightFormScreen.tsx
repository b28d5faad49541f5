import type { StaticScreenProps } from '@react-navigation/native';
import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { getBodyId } from '../../../../domain/celestial/body';
import type { SextantReading } from '../../../../domain/celestial/correctAltitude';
import { getFixMotion } from '../../../../domain/celestial/fix/run';
import { isSightLogFull, type StoredSight } from '../../../../domain/celestial/fix/sightLog';
import type { Observation } from '../../../../domain/celestial/observation';
import { isPolaris } from '../../../../domain/celestial/polarisLatitude';
import { TEXTBOOK_SEXTANT_READING } from '../../../../domain/celestial/textbookExample';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../../../hooks/useStore';
import { useTranslation } from '../../../../i18n/useTranslation';
import { readChosenPosition } from '../../../../store/position/readChosenPosition';
import { saveSight } from '../../../../store/sights/sightLogSlice';
import {
  InvalidFormMessage,
  ObservationButton,
  ObservationForm,
  type SubmissionProps,
} from '../shared/ObservationForm';
import { FullLogPage } from './FullLogPage';
import { SightFields } from './SightFields';
import {
  createSightFormRefs,
  getSightValues,
  readSightForms,
  resetSightForms,
  useSightForms,
  type SightFormRefs,
} from './useSightForms';

function InvalidSightMessage({ editedSight }: { editedSight: StoredSight | undefined }) {
  return <InvalidFormMessage {...getSightValues(useSightForms(editedSight))} />;
}

interface PlotButtonProps extends SubmissionProps {
  editedSight: StoredSight | undefined;
  formRefs: SightFormRefs;
}

function PlotButton({ editedSight, formRefs, isSubmitted, setIsSubmitted }: PlotButtonProps) {
  const { t } = useTranslation('sights');
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();

  function submitSight({ body, timeMs, position }: Observation, reading: SextantReading) {
    const forms = readSightForms(formRefs);
    const { method, meridianBearing } = forms.altitudeForm.results;
    const isMeridian = !isPolaris(body) && method.value === 'meridian';
    const sight = {
      id: editedSight?.id ?? nanoid(),
      bodyId: getBodyId(body),
      timeMs,
      position,
      reading,
      meridianBearing: isMeridian ? meridianBearing.value : null,
      isExcluded: false,
    };
    const { source, fix } = dispatch(readChosenPosition());
    const ownMotion = source === 'gps' ? getFixMotion(fix, timeMs) : null;
    dispatch(saveSight({ sight, ownMotion }));
    resetSightForms(forms, editedSight !== undefined);
    navigation.goBack();
  }

  return (
    <>
      {isSubmitted && <InvalidSightMessage editedSight={editedSight} />}
      <ObservationButton
        label={t('plot')}
        getValues={() => getSightValues(readSightForms(formRefs))}
        setIsSubmitted={setIsSubmitted}
        onSubmit={submitSight}
      />
    </>
  );
}

/** With `sightId`, the form corrects that stored sight. */
export function SightFormScreen({ route }: StaticScreenProps<{ sightId: string } | undefined>) {
  const { t } = useTranslation('sights');
  const navigation = useAppNavigation();
  const [formRefs] = useState(createSightFormRefs);
  const log = useAppSelector(state => state.sightLog);
  const editedSight = log.sights.find(({ id }) => id === route.params?.sightId);

  if (!editedSight && isSightLogFull(log)) return <FullLogPage sights={log.sights} />;

  return (
    <ObservationForm
      title={t('sight')}
      renderFields={isSubmitted => <SightFields {...{ editedSight, formRefs, isSubmitted }} />}
      renderButton={submission => <PlotButton {...{ editedSight, formRefs }} {...submission} />}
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
