import { useTranslation } from 'react-i18next';
import { FigureRow } from '../../../components/common/FigureRow';
import type { Standing } from '../../../domain/challenge/standings';
import { useAppSelector } from '../../../hooks/useStore';
import { selectOwnNick } from '../../../store/challenge/challengeSelectors';

interface OwnStandingProps {
  standings: readonly Standing[];
  showsLatestPoints?: boolean;
}

/** The player's rank and points. The host has none. */
export function OwnStanding({ standings, showsLatestPoints }: OwnStandingProps) {
  const { t } = useTranslation('challenge');
  const ownNick = useAppSelector(selectOwnNick);
  const standing = standings.find(({ nick }) => nick === ownNick);
  if (!standing) return null;
  const { rank, score, correctCount, latestPoints } = standing;
  return (
    <FigureRow
      figures={[
        { label: t('column.rank'), value: t('rankOf', { rank, playerCount: standings.length }) },
        { label: t('column.points'), value: String(score) },
        showsLatestPoints
          ? { label: t('thisQuestion'), value: `+${latestPoints}` }
          : { label: t('column.correct'), value: String(correctCount) },
      ]}
    />
  );
}
