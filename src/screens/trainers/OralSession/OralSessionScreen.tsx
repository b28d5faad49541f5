import type { StaticScreenProps } from '@react-navigation/native';
import { EmptyState } from '../../../components/common/EmptyState';
import { Screen } from '../../../components/common/Screen';
import { findOralPosition } from '../../../domain/oral/oralProgress';
import type { OralKind } from '../../../domain/oral/oralSession';
import { useAppSelector } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { listSessionCards } from '../../../store/oral/playOral';
import { OralPlayer } from './OralPlayer';
import { OralReport } from './OralReport';

export function OralSessionScreen({
  route: { params },
}: StaticScreenProps<{ kind: OralKind } | { reportId: string }>) {
  const { t } = useTranslation('oral');
  const session = useAppSelector(({ oral }) =>
    'kind' in params
      ? oral.sessions[params.kind]
      : oral.reports.find(report => report.id === params.reportId),
  );
  if (!session) {
    return (
      <Screen title={t('title')}>
        <EmptyState icon="account-voice" title={t('noSession')} message={t('noSessionMessage')} />
      </Screen>
    );
  }
  const cards = listSessionCards(session);
  const position = !session.isFinished && findOralPosition(session, cards);
  return position ? (
    <OralPlayer session={session} position={position} />
  ) : (
    <OralReport session={session} cards={cards} />
  );
}
