import { useTranslation } from 'react-i18next';
import { starCatalog } from '../../../../catalog/stars';
import { Notice } from '../../../../components/common/Notice';
import { Pill } from '../../../../components/common/Pill';
import { ValidatedField } from '../../../../components/fields/ValidatedField';
import { ChoiceRow } from '../../../../components/modals/ChoiceRow';
import { SOLAR_SYSTEM_BODIES } from '../../../../domain/celestial/body';
import {
  formatUtDate,
  formatUtTime,
  isDateSupported,
  parseTimeOfDay,
} from '../../../../domain/celestial/observation';
import { getLocalizedText, getOtherLanguage } from '../../../../domain/language';
import { MINUTE_MS } from '../../../../domain/time';
import { useNowMs } from '../../../../hooks/useNowMs';
import { useLanguage } from '../../../../i18n/useLanguage';
import { DateTimeRow } from '../../../shared/DateTimeRow';
import { PositionChooser } from '../../../shared/position/PositionChooser';
import { UnsupportedDateNotice } from './UnsupportedDateNotice';
import type { ObservationDraftState } from './useObservationDraft';

function useBodyOptions() {
  const { t } = useTranslation('celestial');
  const { language, getText } = useLanguage();
  const starOptions = starCatalog.listAll().map(star => ({
    value: star.id,
    label: getText(star, 'name'),
    description: getLocalizedText(star, 'name', getOtherLanguage(language)),
  }));
  return [
    ...SOLAR_SYSTEM_BODIES.map(body => ({ value: body, label: t(`body.${body}`) })),
    ...starOptions.sort((left, right) => (left.label < right.label ? -1 : 1)),
  ];
}

/** The position, body, date and time of an observation. */
export function ObservationFields({
  draft,
  chosenPosition,
  isSubmitted,
  updateDraft,
}: ObservationDraftState) {
  const { t } = useTranslation(['sights', 'celestial']);
  const bodyOptions = useBodyOptions();
  const todayDate = formatUtDate(useNowMs(MINUTE_MS));
  const date = draft.date ?? todayDate;
  const timeOfDay = parseTimeOfDay(draft.timeText);

  function enterCurrentTime() {
    const nowMs = Date.now();
    updateDraft({ date: formatUtDate(nowMs), timeText: formatUtTime(nowMs) });
  }

  return (
    <>
      <PositionChooser {...chosenPosition}>
        <ChoiceRow
          icon="star-four-points"
          title={t('body')}
          options={bodyOptions}
          value={draft.bodyId}
          onChange={bodyId => updateDraft({ bodyId })}
        />
        <DateTimeRow
          mode="date"
          label={t('date')}
          value={date}
          onChange={value => updateDraft({ date: value })}
        />
      </PositionChooser>
      {isSubmitted && !chosenPosition.position && (
        <Notice tone="danger" title={t('celestial:noPosition')} />
      )}
      {!isDateSupported(date) && <UnsupportedDateNotice />}
      <ValidatedField
        label={t('time')}
        hint={t('timeHint')}
        keyboardType="number-pad"
        value={draft.timeText}
        parseError={timeOfDay.ok ? undefined : t(`time.${timeOfDay.errorCode}`)}
        isIncomplete
        isSubmitted={isSubmitted}
        trailing={<Pill icon="clock-outline" label={t('now')} onPress={enterCurrentTime} />}
        // The date is fixed with the time, or it would advance unnoticed at 00:00 UT.
        onChangeText={timeText => updateDraft({ date, timeText })}
      />
    </>
  );
}
