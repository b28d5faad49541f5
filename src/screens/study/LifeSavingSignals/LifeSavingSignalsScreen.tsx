import type { StaticScreenProps } from '@react-navigation/native';
import { lifeSavingSignalCatalog } from '../../../catalog/lifeSavingSignals';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { PictureTile } from '../../../components/common/PictureTile';
import { Screen } from '../../../components/common/Screen';
import { BottomSheet } from '../../../components/modals/BottomSheet';
import type { SearchMatch } from '../../../domain/search/searchMatch';
import { useOpenSignalsTest } from '../../../hooks/useOpenSignalsTest';
import { useSheetItem } from '../../../hooks/useSheetItem';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { BookmarkButton } from '../../shared/BookmarkButton';
import { CitationLink } from '../../shared/CitationLink';
import { DistressFigure } from '../../shared/DistressFigure';
import { MatchedExcerpt } from '../../shared/MatchedExcerpt';
import { Thumbnail } from '../../shared/Thumbnail';
import { TileList } from '../shared/TileList';

export function LifeSavingSignalsScreen({
  route,
}: StaticScreenProps<{ signalId: string; match?: SearchMatch } | undefined>) {
  const { t } = useTranslation('signalsTest');
  const { getText } = useLanguage();
  const openTest = useOpenSignalsTest();
  const sheet = useSheetItem(
    route.params && lifeSavingSignalCatalog.getById(route.params.signalId),
  );
  return (
    <Screen
      title={t('mode.lifeSaving')}
      subtitle={t('lifeSavingSubtitle')}
      footer={<Button label={t('quizMe')} onPress={() => openTest('lifeSaving')} />}
    >
      <TileList
        items={lifeSavingSignalCatalog.listAll()}
        getSectionTitle={signal => t(`group.${signal.group}`)}
        renderTile={signal => (
          <PictureTile
            key={signal.id}
            title={getText(signal, 'name')}
            subtitle={getText(signal, 'meaning')}
            picture={<Thumbnail kind="lifeSaving" id={signal.id} />}
            onPress={() => sheet.open(signal)}
          />
        )}
      />
      {sheet.item && (
        <BottomSheet
          isVisible={sheet.isVisible}
          title={t(`group.${sheet.item.group}`)}
          actions={<BookmarkButton item={{ type: 'lifeSaving', id: sheet.item.id }} />}
          onClose={sheet.close}
        >
          <DistressFigure signal={sheet.item} />
          {sheet.item.id === route.params?.signalId && (
            <MatchedExcerpt match={route.params.match} />
          )}
          <AppText color="muted">{getText(sheet.item, 'name')}</AppText>
          <AppText variant="heading">{getText(sheet.item, 'meaning')}</AppText>
          {sheet.item.note && <AppText>{getText(sheet.item.note, 'text')}</AppText>}
          <CitationLink citation="SOLAS V/29" />
        </BottomSheet>
      )}
    </Screen>
  );
}
