import type { ReactNode } from 'react';
import { buoyCatalog } from '../../../../catalog/buoys';
import type { BuoyView } from '../../../../components/buoys/BuoyControls';
import { PassingPlan } from '../../../../components/buoys/PassingPlan';
import { AppText } from '../../../../components/common/AppText';
import { BlockList } from '../../../../components/common/BlockList';
import { Notice } from '../../../../components/common/Notice';
import { Screen } from '../../../../components/common/Screen';
import { Section } from '../../../../components/common/Section';
import { listSystemBuoys, type Buoy, type BuoyageSystem } from '../../../../domain/buoys/buoy';
import { useScrollReset } from '../../../../hooks/useScrollReset';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useTranslation } from '../../../../i18n/useTranslation';
import { BookmarkButton } from '../../../shared/BookmarkButton';
import { PagerFooter } from '../PagerFooter';
import { BuoyFeatures } from './BuoyFeatures';
import { BuoyViewer } from './BuoyViewer';

/** The scene with the row of choices below it. */
const VIEWER_ASPECT_RATIO = 1.25;
/** From the top of the window to the foot of the passing plan. */
const FIRST_BLOCK_BOTTOM = 850;

interface BuoyDetailViewProps {
  buoy: Buoy;
  system: BuoyageSystem;
  view: BuoyView;
  onSelect(buoyId: string): void;
  /** Shown between the picture and the meaning. */
  children?: ReactNode;
}

/** One mark: a screen of its own on a phone, and the list's detail pane on a tablet. */
export function BuoyDetailView({ buoy, system, view, onSelect, children }: BuoyDetailViewProps) {
  const { t } = useTranslation('buoys');
  const { getText } = useLanguage();
  const scrollRef = useScrollReset(buoy.id);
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
          onSelect={onSelect}
          quizConfig={{ mode: 'category', category: 'buoyage' }}
          labels={{ previous: t('previous'), quiz: t('quizMe'), next: t('next') }}
        />
      }
      figure={<BuoyViewer key={buoy.id} buoy={buoy} view={view} />}
      figureAspectRatio={VIEWER_ASPECT_RATIO}
    >
      {children}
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
