import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { IconButton } from '../../../components/common/IconButton';
import { RoundButton } from '../../../components/common/RoundButton';
import { ConfirmDialog } from '../../../components/modals/ConfirmDialog';
import { SegmentedProgress } from '../../../components/quiz/SegmentedProgress';
import { getItemAt } from '../../../domain/arrays';
import type { Paper } from '../../../domain/problems/paper';
import { useAppDispatch } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { checkDraftComplete, finishPaper } from '../../../store/problems/playProblems';
import { getPaperDraftId, showPaperProblem } from '../../../store/problems/problemsSlice';
import { layout } from '../../../styles/layout';
import { OpenProblem } from '../shared/navigationProblem/OpenProblem';
import { PaperCountdown } from '../shared/navigationProblem/PaperCountdown';

export function OpenPaper({ paper: { exercises, currentIndex, deadlineMs } }: { paper: Paper }) {
  const { t } = useTranslation('problems');
  const dispatch = useAppDispatch();
  const [confirmation, setConfirmation] = useState({ isVisible: false, answeredCount: 0 });
  const totalCount = exercises.length;
  const isLast = currentIndex === totalCount - 1;

  function confirmHandIn() {
    Keyboard.dismiss();
    const answeredExercises = exercises.filter((exercise, index) =>
      dispatch(checkDraftComplete(exercise, getPaperDraftId(index))),
    );
    setConfirmation({ isVisible: true, answeredCount: answeredExercises.length });
  }

  return (
    <>
      <OpenProblem
        key={currentIndex}
        exercise={getItemAt(exercises, currentIndex)}
        draftId={getPaperDraftId(currentIndex)}
        backButton="close"
        actions={
          !isLast && (
            <RoundButton
              variant="header"
              icon="flag-checkered"
              label={t('handIn')}
              onPress={confirmHandIn}
            />
          )
        }
        sheetHeader={
          <View style={layout.row}>
            <View style={[layout.fill, layout.tightColumn]}>
              <AppText variant="label" isCompact>
                {t('paperPosition', { position: currentIndex + 1, totalCount })}
              </AppText>
              <SegmentedProgress doneCount={currentIndex + 1} totalCount={totalCount} />
            </View>
            <PaperCountdown deadlineMs={deadlineMs} />
          </View>
        }
        footer={
          <View style={layout.tightRow}>
            <IconButton
              icon="chevron-left"
              background="tint"
              label={t('previousProblem')}
              isDisabled={currentIndex === 0}
              onPress={() => dispatch(showPaperProblem(currentIndex - 1))}
            />
            <Button
              style={layout.fill}
              label={t(isLast ? 'handIn' : 'nextProblem')}
              onPress={isLast ? confirmHandIn : () => dispatch(showPaperProblem(currentIndex + 1))}
            />
          </View>
        }
      />
      <ConfirmDialog
        isVisible={confirmation.isVisible}
        icon="flag-checkered"
        title={t('handInTitle')}
        message={t('handInMessage', { answeredCount: confirmation.answeredCount, totalCount })}
        confirmLabel={t('confirmHandIn')}
        cancelLabel={t('keepWorking')}
        onConfirm={() => dispatch(finishPaper())}
        onCancel={() => setConfirmation({ ...confirmation, isVisible: false })}
      />
    </>
  );
}
