import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { buoyCatalog } from '../../../catalog/buoys';
import { BuoyControls, type BuoyView } from '../../../components/buoys/BuoyControls';
import { PassingPlan } from '../../../components/buoys/PassingPlan';
import { AppText } from '../../../components/common/AppText';
import { BlockList } from '../../../components/common/BlockList';
import { Notice } from '../../../components/common/Notice';
import { Screen } from '../../../components/common/Screen';
import { Section } from '../../../components/common/Section';
import { getItemAt } from '../../../domain/arrays';
import { getEquivalentBuoy, listSystemBuoys, type BuoyageSystem } from '../../../domain/buoys/buoy';
import type { SearchMatch } from '../../../domain/search/searchMatch';
import { useScrollReset } from '../../../hooks/useScrollReset';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { BookmarkButton } from '../../shared/BookmarkButton';
import { MatchedExcerpt } from '../../shared/MatchedExcerpt';
import { PagerFooter } from '../shared/PagerFooter';
import { useBuoyageSystem } from '../shared/useBuoyageSystem';
import { BuoyFeatures } from './BuoyFeatures';
import { BuoyViewer } from './BuoyViewer';

/** The scene with the row of choices below it. */
const VIEWER_ASPECT_RATIO = 1.25;
/** From the top of the window to the foot of the passing plan. */
const FIRST_BLOCK_BOTTOM = 850;

type BuoyDetailScreenProps = StaticScreenProps<{
  buoyId: string;
  view?: BuoyView;
  match?: SearchMatch;
}>;

export function BuoyDetailScreen({ route: { params } }: BuoyDetailScreenProps) {
  const { t } = useTranslation('buoys');
  const { getText } = useLanguage();
  const [selectedId, setSelectedId] = useState(params.buoyId);
  const selectedBuoy = buoyCatalog.getById(selectedId);
  const [preferredSystem, setPreferredSystem] = useBuoyageSystem();
  // A bookmark or a search can open a mark of the other region.
  const [system, setSystem] = useState(
    selectedBuoy.systems.includes(preferredSystem)
      ? preferredSystem
      : getItemAt(selectedBuoy.systems, 0),
  );
  const [view, setView] = useState(params.view ?? 'day');
  const buoy = getEquivalentBuoy(buoyCatalog.listAll(), selectedBuoy, system);
  const scrollRef = useScrollReset(selectedId);

  function selectSystem(nextSystem: BuoyageSystem) {
    setSystem(nextSystem);
    setPreferredSystem(nextSystem);
  }

  return (
    <Screen
      scrollRef={scrollRef}
      title={getText(buoy, 'shortName')}
      subtitle={buoy.systems.length > 1 ? t('bothSystems') : t('systemName', { system })}
      actions={<BookmarkButton item={{ type: 'buoy', id: buoy.id }} />}
      footer={
        <PagerFooter
          items={listSystemBuoys(buoyCatalog.listAll(), system)}
          currentId={buoy.id}
          onSelect={setSelectedId}
          quizConfig={{ mode: 'category', category: 'buoyage' }}
          labels={{ previous: t('previous'), quiz: t('quizMe'), next: t('next') }}
        />
      }
      figure={<BuoyViewer key={buoy.id} buoy={buoy} view={view} />}
      figureAspectRatio={VIEWER_ASPECT_RATIO}
    >
      {buoy.id === params.buoyId && <MatchedExcerpt match={params.match} />}
      <BuoyControls
        system={system}
        view={view}
        onChangeSystem={selectSystem}
        onChangeView={setView}
      />
      <Section title={t('meaning')}>
        <AppText variant="reading">{getText(buoy, 'meaning')}</AppText>
      </Section>
      <BlockList blockHeight={FIRST_BLOCK_BOTTOM}>
        <Section title={t('passing')}>
          <PassingPlan buoy={buoy} />
          <AppText color="muted">{t(`passing.${buoy.passing}`)}</AppText>
        </Section>
        <Section title={t('recognition')}>
          <BuoyFeatures buoy={buoy} />
        </Section>
        <Notice title={t('note')} message={getText(buoy, 'note')} />
      </BlockList>
    </Screen>
  );
}
