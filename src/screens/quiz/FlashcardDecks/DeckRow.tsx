import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../../components/common/ListRow';
import { Pill } from '../../../components/common/Pill';
import { useTextScale } from '../../../components/common/useTextScale';
import { usePane } from '../../../components/frame/pane';
import type { DeckId } from '../../../domain/flashcards/deck';
import { useActiveSelector } from '../../../hooks/useActiveSelector';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useTranslation } from '../../../i18n/useTranslation';
import { selectReviewQueue } from '../../../store/flashcards/flashcardSelectors';
import { layout } from '../../../styles/layout';
import { RADIUS } from '../../../styles/metrics';
import { Thumbnail } from '../../shared/Thumbnail';

const MIN_INLINE_PILL_WIDTH = 360;

export function DeckRow({ deckId, nowMs }: { deckId: DeckId; nowMs: number }) {
  const { t } = useTranslation('flashcards');
  const navigation = useAppNavigation();
  const isNarrow = usePane().width / useTextScale() < MIN_INLINE_PILL_WIDTH;
  const { dueCount, startedCount, totalCount } = useActiveSelector(state =>
    selectReviewQueue(state, nowMs, deckId),
  );
  const duePill =
    dueCount > 0 ? <Pill tone="warning" label={t('dueCount', { dueCount })} /> : undefined;
  return (
    <ListRow
      leading={
        <View aria-hidden style={styles.picture}>
          <Thumbnail kind="topic" id={deckId} />
        </View>
      }
      title={t(`deck.${deckId}`)}
      subtitle={t('startedCount', { startedCount, totalCount })}
      trailing={isNarrow ? undefined : duePill}
      onPress={() => navigation.navigate('FlashcardReview', { deckId })}
    >
      {isNarrow && duePill && <View style={layout.wrappedRow}>{duePill}</View>}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  picture: { width: '30%', maxWidth: 140, overflow: 'hidden', borderRadius: RADIUS.sm },
});
