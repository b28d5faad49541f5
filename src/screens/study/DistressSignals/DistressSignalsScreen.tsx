import type { StaticScreenProps } from '@react-navigation/native';
import { distressSignalCatalog } from '../../../catalog/distressSignals';
import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { Screen } from '../../../components/common/Screen';
import type { SearchMatch } from '../../../domain/search/searchMatch';
import { useSheetItem } from '../../../hooks/useSheetItem';
import { useStartQuiz } from '../../../hooks/useStartQuiz';
import { useTranslation } from '../../../i18n/useTranslation';
import { TileList } from '../shared/TileList';
import { DistressSheet } from './DistressSheet';
import { DistressTile } from './DistressTile';

export function DistressSignalsScreen({
  route,
}: StaticScreenProps<{ signalId: string; match?: SearchMatch } | undefined>) {
  const { t } = useTranslation('distress');
  const startQuiz = useStartQuiz();
  const sheet = useSheetItem(route.params && distressSignalCatalog.getById(route.params.signalId));
  return (
    <Screen
      title={t('title')}
      subtitle={t('subtitle')}
      footer={
        <Button
          label={t('quizMe')}
          onPress={() => startQuiz({ mode: 'category', category: 'distress' })}
        />
      }
    >
      <Notice tone="warning" title={t('warningTitle')} message={t('warningMessage')} />
      <TileList
        items={distressSignalCatalog.listAll()}
        getSectionTitle={signal => t(`group.${signal.group}`)}
        renderTile={signal => (
          <DistressTile key={signal.id} signal={signal} onPress={() => sheet.open(signal)} />
        )}
      />
      {sheet.item && (
        <DistressSheet
          signal={sheet.item}
          match={sheet.item.id === route.params?.signalId ? route.params.match : undefined}
          isVisible={sheet.isVisible}
          onClose={sheet.close}
        />
      )}
    </Screen>
  );
}
