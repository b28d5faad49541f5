import { StyleSheet, View } from 'react-native';
import { shapeCatalog } from '../../../../catalog/shapes';
import { vesselCatalog } from '../../../../catalog/vessels';
import { AppText } from '../../../../components/common/AppText';
import { ListGroup } from '../../../../components/common/ListGroup';
import { ListRow } from '../../../../components/common/ListRow';
import { Screen } from '../../../../components/common/Screen';
import { Section } from '../../../../components/common/Section';
import { SCENE_ASPECT_RATIO } from '../../../../components/lights/Seascape';
import { describeHoists } from '../../../../components/shapes/describeHoists';
import { ShapeFigure } from '../../../../components/shapes/ShapeFigure';
import { localizeCitation } from '../../../../domain/rules/localizeCitation';
import type { SearchMatch } from '../../../../domain/search/searchMatch';
import { useScrollReset } from '../../../../hooks/useScrollReset';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useTranslation } from '../../../../i18n/useTranslation';
import { RADIUS } from '../../../../styles/metrics';
import { BookmarkButton } from '../../../shared/BookmarkButton';
import { CitationLink } from '../../../shared/CitationLink';
import { MatchedExcerpt } from '../../../shared/MatchedExcerpt';
import { VesselRow } from '../../../shared/VesselRow';
import { createCitationQuizConfig } from '../createCitationQuizConfig';
import { PagerFooter } from '../PagerFooter';

const SHAPE_SIZE_CITATION = 'Annex I 6';

interface ShapeDetailViewProps {
  shapeId: string;
  match?: SearchMatch;
  onSelect(shapeId: string): void;
}

/** One day shape: a screen of its own on a phone, and the list's detail pane on a tablet. */
export function ShapeDetailView({ shapeId, match, onSelect }: ShapeDetailViewProps) {
  const { t } = useTranslation('shapes');
  const { language, getText } = useLanguage();
  const shape = shapeCatalog.getById(shapeId);
  const scrollRef = useScrollReset(shapeId);
  const appearance = describeHoists(t, shape.hoists);
  const forms = [...new Set(shape.hoists.flatMap(hoist => hoist.forms))];
  const vessels = vesselCatalog
    .listAll()
    .filter(vessel => vessel.shapeId === shape.id || vessel.id === shape.vesselId);

  return (
    <Screen
      scrollRef={scrollRef}
      title={getText(shape, 'name')}
      subtitle={localizeCitation(shape.citation, language)}
      actions={<BookmarkButton item={{ type: 'shape', id: shape.id }} />}
      footer={
        <PagerFooter
          items={shapeCatalog.listAll()}
          currentId={shapeId}
          onSelect={onSelect}
          quizConfig={createCitationQuizConfig(shape.citation, 'lights')}
          labels={{ previous: t('previous'), quiz: t('quizMe'), next: t('next') }}
        />
      }
      figure={
        <View style={styles.figure}>
          <ShapeFigure shape={shape} description={appearance} />
        </View>
      }
      figureAspectRatio={SCENE_ASPECT_RATIO}
    >
      <MatchedExcerpt match={match} />
      <AppText variant="reading">{getText(shape, 'description')}</AppText>
      <CitationLink citation={shape.citation} />
      <Section title={t('sizes')}>
        <ListGroup>
          {forms.map(form => (
            <ListRow
              key={form}
              title={describeHoists(t, [{ forms: [form] }])}
              subtitle={t(`size.${form}`)}
            />
          ))}
        </ListGroup>
        <AppText variant="caption" color="muted">
          {t('sizeNote')}
        </AppText>
        <CitationLink citation={SHAPE_SIZE_CITATION} />
      </Section>
      <Section title={t('atNight')}>
        <ListGroup>
          {vessels.map(vessel => (
            <VesselRow key={vessel.id} vessel={vessel} />
          ))}
        </ListGroup>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  figure: { overflow: 'hidden', borderRadius: RADIUS.md },
});
