import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { Button } from '../../../../components/common/Button';
import { MIN_WAYPOINT_COUNT, type Passage } from '../../../../domain/passages/passage';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../../../hooks/useStore';
import { useTranslation } from '../../../../i18n/useTranslation';
import { startFollowing } from '../../../../store/passages/followedPassageSlice';
import { layout } from '../../../../styles/layout';
import { DestructiveButton } from '../shared/DestructiveButton';
import type { PassageEditor } from './usePassageEditor';

function FollowButton({ passage }: { passage: Passage }) {
  const { t } = useTranslation('passages');
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isFollowed = useAppSelector(state => state.followedPassage.passageId === passage.id);

  function followPassage() {
    if (!isFollowed) dispatch(startFollowing(passage.id));
    navigation.navigate('PassageUnderWay', undefined, { pop: true });
  }

  return (
    <Button
      label={t(isFollowed ? 'resumeFollowing' : 'follow')}
      icon="navigation"
      onPress={followPassage}
    />
  );
}

/** Saves an edited passage, or follows a saved one. */
export function EditorFooter({
  editor,
  onEditDetails,
}: {
  editor: PassageEditor;
  onEditDetails(): void;
}) {
  const { t } = useTranslation('passages');
  const navigation = useAppNavigation();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const { passage, draft, hasUnsavedChanges } = editor;
  const hasTooFewWaypoints = draft.waypoints.length < MIN_WAYPOINT_COUNT;
  if (passage && !hasUnsavedChanges) return <FollowButton passage={passage} />;

  function saveDraft() {
    const isSaved = editor.saveDraft();
    setHasSaveFailed(!isSaved);
    if (!isSaved && !hasTooFewWaypoints) onEditDetails();
  }

  function discardChanges() {
    editor.discardChanges();
    if (!passage) navigation.goBack();
  }

  return (
    <>
      {hasSaveFailed && hasTooFewWaypoints && (
        <AppText role="alert" variant="label" color="danger" isCentered isCompact>
          {t('tooFewWaypoints')}
        </AppText>
      )}
      <View style={layout.tightRow}>
        {hasUnsavedChanges && <DestructiveButton action="discard" onConfirm={discardChanges} />}
        <Button label={t('save')} onPress={saveDraft} style={layout.fill} />
      </View>
    </>
  );
}
