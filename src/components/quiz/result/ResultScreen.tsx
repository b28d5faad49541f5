import type { ReactNode } from 'react';
import {
  computeAccuracy,
  countShortfall,
  TARGET_PERCENT,
  type Score,
} from '../../../domain/progress/score';
import { useTranslation } from '../../../i18n/useTranslation';
import { AppText } from '../../common/AppText';
import { useIsTextLarge } from '../../common/useTextScale';
import { InstrumentScreen } from '../../frame/InstrumentScreen';
import { ResultFigures, type ResultFigure } from './ResultFigures';
import { ResultScene } from './ResultScene';
import { ScoreRing } from './ScoreRing';

const MAX_FIGURE_COUNT = 3;

interface ResultScreenProps {
  title: string;
  score: Score;
  /** A pass mark. Without one the score is held to the practice target; with 0, to none. */
  passPercent?: number;
  /** For a pass that the total alone does not decide, as with marks by section. Hides the mark. */
  shortfallCount?: number;
  /** An error that fails any score. It is shown instead of the shortfall. */
  criticalError?: ResultFigure;
  /** Replaces "Passed", "Well done" and their opposites. It must fit inside the ring. */
  verdict?: string;
  /** The first three are shown, after the shortfall of a fail. */
  figures?: readonly ResultFigure[];
  footer: ReactNode;
  /** Replaces going back. */
  onClose?(): void;
  /** The details, on the sheet. */
  children: ReactNode;
}

/** The result of a quiz, an exam or a scored trainer. */
export function ResultScreen({
  title,
  score,
  passPercent,
  shortfallCount: givenShortfallCount,
  criticalError,
  verdict,
  figures = [],
  footer,
  onClose,
  children,
}: ResultScreenProps) {
  const { t } = useTranslation('result');
  const isTextLarge = useIsTextLarge();
  const kind = passPercent === undefined ? 'practice' : 'exam';
  const markPercent = passPercent ?? TARGET_PERCENT;
  const shortfallCount = givenShortfallCount ?? countShortfall(score, markPercent);
  const isPassed =
    !criticalError && shortfallCount === 0 && (score.totalCount > 0 || kind === 'exam');
  const verdictText = verdict ?? t(`outcome.${kind}.${isPassed ? 'passed' : 'failed'}`);
  const caption = t('score', { correctCount: score.correctCount, totalCount: score.totalCount });
  const shortfall = {
    value: t('shortfall', { shortfallCount }),
    caption: t(`shortfallCaption.${kind}`, { percent: markPercent }),
  };
  const failure = criticalError ?? (shortfallCount > 0 ? shortfall : []);
  const shownFigures = [failure, ...figures].flat().slice(0, MAX_FIGURE_COUNT);
  const passMark =
    givenShortfallCount === undefined && markPercent > 0 && markPercent < 100
      ? { fraction: markPercent / 100, label: t(`mark.${kind}`, { percent: markPercent }) }
      : undefined;

  return (
    <InstrumentScreen
      title={title}
      backButton="close"
      onBack={onClose}
      restingFraction={isTextLarge ? 0.6 : 0.5}
      footer={footer}
      renderPicture={area => (
        <ResultScene
          area={area}
          isPassed={isPassed}
          figures={isTextLarge ? [] : shownFigures}
          renderRing={(size, marginWidth) => (
            <ScoreRing
              size={size}
              marginWidth={marginWidth}
              fraction={computeAccuracy(score)}
              isPassed={isPassed}
              verdict={verdictText}
              caption={caption}
              passMark={passMark}
            />
          )}
        />
      )}
    >
      {/* The scene has no room for large text, so the sheet repeats it. */}
      {isTextLarge && (
        <>
          <AppText aria-hidden variant="heading">{`${verdictText} · ${caption}`}</AppText>
          <ResultFigures figures={shownFigures} />
        </>
      )}
      {children}
    </InstrumentScreen>
  );
}
