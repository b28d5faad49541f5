import { deckCatalog } from '../../../catalog/decks';
import { Button } from '../../../components/common/Button';
import { FigureRow } from '../../../components/common/FigureRow';
import { ListGroup } from '../../../components/common/ListGroup';
import { Screen } from '../../../components/common/Screen';
import { SwitchRow } from '../../../components/common/SwitchRow';
import { MINUTE_MS } from '../../../domain/time';
import { useActiveSelector } from '../../../hooks/useActiveSelector';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useNowMs } from '../../../hooks/useNowMs';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { selectReviewQueue } from '../../../store/flashcards/flashcardSelectors';
import { updatePreferences } from '../../../store/preferences/preferencesSlice';
import { NewCardLimitRow } from '../shared/NewCardLimitRow';
import { DeckRow } from './DeckRow';

export function FlashcardDecksScreen() {
  const { t } = useTranslation('flashcards');
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const nowMs = useNowMs(MINUTE_MS);
  const queue = useActiveSelector(state => selectReviewQueue(state, nowMs));
  const isFinished = queue.cards.length === 0;
  return (
    <Screen
      title={t('title')}
      subtitle={t('subtitle')}
      footer={
        <Button
          icon={isFinished ? 'check' : 'cards-outline'}
          label={t(isFinished ? 'finishedTitle' : 'studyAll')}
          isDisabled={isFinished}
          onPress={() => navigation.navigate('FlashcardReview', {})}
        />
      }
    >
      <FigureRow
        figures={[
          { label: t('dueToday'), value: String(queue.dueCount) },
          { label: t('newToday'), value: String(queue.newCount) },
          { label: t('started'), value: `${queue.startedCount}/${queue.totalCount}` },
        ]}
      />
      <ListGroup>
        {deckCatalog.listAll().map(({ id }) => (
          <DeckRow key={id} deckId={id} nowMs={nowMs} />
        ))}
      </ListGroup>
      <ListGroup>
        <SwitchRow
          title={t('includeGlossary')}
          subtitle={t('includeGlossarySubtitle')}
          isOn={useAppSelector(state => state.preferences.study.includesGlossaryCards)}
          onChange={includesGlossaryCards =>
            dispatch(updatePreferences({ study: { includesGlossaryCards } }))
          }
        />
      </ListGroup>
      <NewCardLimitRow />
    </Screen>
  );
}
