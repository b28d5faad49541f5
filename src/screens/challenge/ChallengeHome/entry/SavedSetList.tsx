import { View } from 'react-native';
import { Badge } from '../../../../components/common/Badge';
import { IconButton } from '../../../../components/common/IconButton';
import { ListGroup } from '../../../../components/common/ListGroup';
import { ListRow } from '../../../../components/common/ListRow';
import { Section } from '../../../../components/common/Section';
import { ConfirmDialog } from '../../../../components/modals/ConfirmDialog';
import { useSheetItem } from '../../../../hooks/useSheetItem';
import { useAppDispatch, useAppSelector } from '../../../../hooks/useStore';
import { useTranslation } from '../../../../i18n/useTranslation';
import { deleteQuestionSet } from '../../../../store/challenge/questionSetsSlice';
import { layout } from '../../../../styles/layout';
import type { QuestionSetProps } from './useQuestionSet';

export function SavedSetList({ set, onChange }: QuestionSetProps) {
  const { t } = useTranslation(['challenge', 'quiz']);
  const dispatch = useAppDispatch();
  const savedSets = useAppSelector(state => state.questionSets.savedSets);
  const deletion = useSheetItem<string>();

  function deleteSet() {
    deletion.close();
    if (deletion.item) dispatch(deleteQuestionSet(deletion.item));
  }

  return (
    <>
      {savedSets.length > 0 && (
        <Section title={t('savedSets')}>
          <ListGroup>
            {savedSets.map(savedSet => {
              const { name, questionIds } = savedSet;
              const isChosen = questionIds.join() === set.questionIds.join();
              return (
                <View key={name} style={layout.tightRow}>
                  <View style={layout.fill}>
                    <ListRow
                      role="radio"
                      aria-checked={isChosen}
                      leading={
                        <Badge
                          icon={isChosen ? 'check-bold' : 'playlist-play'}
                          tone={isChosen ? 'success' : 'primary'}
                        />
                      }
                      title={name}
                      subtitle={t('quiz:questionCount', { count: questionIds.length })}
                      trailing={<View />}
                      onPress={() => onChange(savedSet)}
                    />
                  </View>
                  <IconButton
                    icon="delete-outline"
                    color="muted"
                    label={t('deleteNamed', { name })}
                    onPress={() => deletion.open(name)}
                  />
                </View>
              );
            })}
          </ListGroup>
        </Section>
      )}
      <ConfirmDialog
        isVisible={deletion.isVisible}
        isDestructive
        icon="delete-outline"
        title={t('deleteSetTitle')}
        message={t('deleteSetMessage', { name: deletion.item ?? '' })}
        confirmLabel={t('delete')}
        onConfirm={deleteSet}
        onCancel={deletion.close}
      />
    </>
  );
}
