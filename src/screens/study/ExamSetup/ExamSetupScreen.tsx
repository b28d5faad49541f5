import { Badge } from '../../../components/common/Badge';
import { Button } from '../../../components/common/Button';
import { Icon } from '../../../components/common/Icon';
import { ListGroup } from '../../../components/common/ListGroup';
import { ListRow } from '../../../components/common/ListRow';
import { Notice } from '../../../components/common/Notice';
import { Screen } from '../../../components/common/Screen';
import { SwitchRow } from '../../../components/common/SwitchRow';
import { ChoiceRow } from '../../../components/modals/ChoiceRow';
import { EXAM_IDS } from '../../../domain/progress/plan/exam';
import { getLocalDate, MINUTE_MS } from '../../../domain/time';
import { addDaysToDate } from '../../../domain/timeZones';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useNowMs } from '../../../hooks/useNowMs';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import type { Preferences } from '../../../store/preferences/preferencesSchema';
import { updatePreferences } from '../../../store/preferences/preferencesSlice';
import { DateTimeRow } from '../../shared/DateTimeRow';
import { ReminderSection } from './ReminderSection';

const SUGGESTED_DAY_COUNT = 30;
const EXAM_ICONS = {
  written: 'file-document-edit-outline',
  ukOnline: 'laptop',
  oral: 'account-voice',
} as const;
const EXAM_LANGUAGES = ['en', 'bilingual', 'ar'] as const;

function ExamLanguageRow() {
  const { t } = useTranslation('plan');
  const dispatch = useAppDispatch();
  return (
    <ChoiceRow
      icon="translate"
      title={t('examLanguage')}
      options={EXAM_LANGUAGES.map(value => ({ value, label: t(`examLanguage.${value}`) }))}
      value={useAppSelector(({ preferences }) =>
        preferences.isBilingual ? 'bilingual' : preferences.language,
      )}
      onChange={value =>
        dispatch(
          updatePreferences(
            value === 'bilingual' ? { isBilingual: true } : { isBilingual: false, language: value },
          ),
        )
      }
    />
  );
}

/** Each choice applies at once, so Back loses nothing. */
export function ExamSetupScreen() {
  const { t } = useTranslation('plan');
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const today = getLocalDate(useNowMs(MINUTE_MS));
  const { examId, examDate } = useAppSelector(state => state.preferences.study);
  const isDatePast = examDate !== null && examDate < today;
  const updateStudy = (study: Partial<Preferences['study']>) =>
    dispatch(updatePreferences({ study }));

  return (
    <Screen
      title={t('exam')}
      subtitle={t('examMessage')}
      footer={<Button label={t('showPlan')} isDisabled={isDatePast} onPress={navigation.goBack} />}
    >
      <ListGroup>
        {EXAM_IDS.map(id => (
          <ListRow
            key={id}
            role="radio"
            aria-checked={id === examId}
            leading={<Badge icon={EXAM_ICONS[id]} />}
            title={t(`examName.${id}`)}
            subtitle={t(`examDescription.${id}`)}
            trailing={
              <Icon
                name={id === examId ? 'radiobox-marked' : 'radiobox-blank'}
                color={id === examId ? 'primary' : 'muted'}
              />
            }
            onPress={() => updateStudy({ examId: id })}
          />
        ))}
      </ListGroup>
      <ListGroup>
        <SwitchRow
          leading={<Badge icon="calendar-check" />}
          title={t('hasExamDate')}
          isOn={examDate !== null}
          onChange={isOn =>
            updateStudy({ examDate: isOn ? addDaysToDate(today, SUGGESTED_DAY_COUNT) : null })
          }
        />
        {examDate !== null && (
          <DateTimeRow
            mode="date"
            label={t('examDate')}
            value={examDate}
            onChange={date => updateStudy({ examDate: date })}
          />
        )}
        <ExamLanguageRow />
      </ListGroup>
      {isDatePast && <Notice tone="danger" title={t('examDatePast')} />}
      <ReminderSection />
    </Screen>
  );
}
