import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { ListGroup } from '../../../components/common/ListGroup';
import { Notice } from '../../../components/common/Notice';
import { Pill } from '../../../components/common/Pill';
import { BottomSheet } from '../../../components/modals/BottomSheet';
import { addDaysToDate } from '../../../domain/timeZones';
import { useAppDispatch } from '../../../hooks/useStore';
import { formatDate } from '../../../i18n/formatDate';
import { useLanguage } from '../../../i18n/useLanguage';
import { updatePreferences } from '../../../store/preferences/preferencesSlice';
import { DateTimeRow } from '../../shared/DateTimeRow';

const SUGGESTED_DAY_COUNT = 30;

export function ExamDateButton({ examDate, today }: { examDate: string | null; today: string }) {
  const { t } = useTranslation('plan');
  const { language } = useLanguage();
  const dispatch = useAppDispatch();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [draftDate, setDraftDate] = useState(today);
  const upcomingDate = examDate !== null && examDate >= today ? examDate : null;
  const isDraftPast = draftDate < today;

  function openSheet() {
    setDraftDate(upcomingDate ?? addDaysToDate(today, SUGGESTED_DAY_COUNT));
    setIsSheetOpen(true);
  }

  function saveDate(date: string | null) {
    dispatch(updatePreferences({ study: { examDate: date } }));
    setIsSheetOpen(false);
  }

  return (
    <>
      <Pill
        icon="calendar"
        label={
          upcomingDate
            ? t('examOn', { date: formatDate(upcomingDate, 'dayMonth', language) })
            : t('setExamDate')
        }
        onPress={openSheet}
      />
      <BottomSheet
        isVisible={isSheetOpen}
        title={t('examDateTitle')}
        onClose={() => setIsSheetOpen(false)}
        footer={
          <>
            <Button
              label={t('saveExamDate')}
              isDisabled={isDraftPast}
              onPress={() => saveDate(draftDate)}
            />
            {examDate !== null && (
              <Button variant="text" label={t('removeExamDate')} onPress={() => saveDate(null)} />
            )}
          </>
        }
      >
        <AppText color="muted">{t('examDateMessage')}</AppText>
        <ListGroup>
          <DateTimeRow
            mode="date"
            label={t('examDate')}
            value={draftDate}
            onChange={setDraftDate}
          />
        </ListGroup>
        {isDraftPast && <Notice tone="danger" title={t('examDatePast')} />}
      </BottomSheet>
    </>
  );
}
