import { useRef } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Icon } from '../../../components/common/Icon';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { useIsMotionReduced } from '../../../components/common/useIsMotionReduced';
import type { OralPosition } from '../../../domain/oral/oralProgress';
import { getOralKind, type OralSession } from '../../../domain/oral/oralSession';
import { useScrollReset } from '../../../hooks/useScrollReset';
import { useAppDispatch } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { setCheckedPoints, submitFollowUp } from '../../../store/oral/playOral';
import { layout } from '../../../styles/layout';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';
import { OralCountdown } from '../shared/OralCountdown';
import { EndOralButton } from './EndOralButton';
import { ExaminerText } from './ExaminerText';
import { HiddenPoints } from './HiddenPoints';
import { KeyPointChecklist } from './KeyPointChecklist';
import { OralFrame } from './OralFrame';

interface OralPlayerProps {
  session: OralSession;
  position: OralPosition;
}

function OralProgress({ session, position: { card, cardIndex, followUpIndex } }: OralPlayerProps) {
  const { t } = useTranslation('oral');
  const totalCount = session.cardIds.length;
  const fraction = (cardIndex + followUpIndex / card.followUps.length) / totalCount;
  return (
    <View style={layout.row}>
      <AppText variant="caption" color="muted" isCompact>
        {t('cardPosition', { position: cardIndex + 1, totalCount })}
      </AppText>
      <View style={layout.fill}>
        <ProgressBar fraction={fraction} />
      </View>
      <OralCountdown session={session} />
    </View>
  );
}

export function OralPlayer({ session, position }: OralPlayerProps) {
  const { card, followUp, followUpIndex } = position;
  const { mode, checkedPointIds } = session;
  const kind = getOralKind(mode);
  const styles = useStyles();
  const { t } = useTranslation('oral');
  const dispatch = useAppDispatch();
  const isMotionReduced = useIsMotionReduced();
  const scrollRef = useScrollReset(card.id);
  const questionTopRef = useRef(0);

  function scrollToQuestion() {
    scrollRef.current?.scrollTo({
      y: questionTopRef.current - SPACING.md,
      animated: !isMotionReduced,
    });
  }

  const footer = checkedPointIds ? (
    <Button
      label={t('continue', {
        correctCount: checkedPointIds.length,
        totalCount: followUp.points.length,
      })}
      onPress={() => dispatch(submitFollowUp(kind))}
    />
  ) : (
    <Button
      icon="eye-outline"
      label={t('reveal')}
      onPress={() => dispatch(setCheckedPoints(kind, []))}
    />
  );

  return (
    <OralFrame
      title={t(`mode.${mode}`)}
      actions={<EndOralButton kind={kind} />}
      status={<OralProgress session={session} position={position} />}
      scrollRef={scrollRef}
      footer={footer}
      figure={card.figure}
    >
      <ExaminerText record={card} field="situation" />
      <View
        key={card.id}
        aria-live="polite"
        style={styles.question}
        onLayout={({ nativeEvent }) => (questionTopRef.current = nativeEvent.layout.y)}
      >
        <View style={layout.tightRow}>
          <Icon name="account-voice" size={18} color="onSlateMuted" />
          <AppText variant="caption" color="onSlateMuted" style={layout.shrink}>
            {t('questionPosition', {
              position: followUpIndex + 1,
              totalCount: card.followUps.length,
            })}
          </AppText>
        </View>
        <ExaminerText
          record={followUp}
          field="question"
          role="heading"
          variant="heading"
          color="onSlate"
        />
      </View>
      {checkedPointIds ? (
        <View onLayout={scrollToQuestion}>
          <KeyPointChecklist
            points={followUp.points}
            checkedPointIds={checkedPointIds}
            onChange={pointIds => dispatch(setCheckedPoints(kind, pointIds))}
          />
        </View>
      ) : (
        <HiddenPoints pointCount={followUp.points.length} />
      )}
    </OralFrame>
  );
}

const useStyles = createThemedStyles(colors => ({
  question: {
    gap: SPACING.xs,
    padding: SPACING.lg,
    borderRadius: RADIUS.md,
    backgroundColor: colors.slate,
  },
}));
