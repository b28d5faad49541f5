import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { vesselCatalog } from '../../../../catalog/vessels';
import { AppText } from '../../../../components/common/AppText';
import { BlockList } from '../../../../components/common/BlockList';
import { ListGroup } from '../../../../components/common/ListGroup';
import { Section } from '../../../../components/common/Section';
import { Segments } from '../../../../components/common/Segments';
import { SwitchRow } from '../../../../components/common/SwitchRow';
import { useTextScale } from '../../../../components/common/useTextScale';
import { InstrumentScreen } from '../../../../components/frame/InstrumentScreen';
import { usePane } from '../../../../components/frame/pane';
import { hasMakingWayLights } from '../../../../domain/lights/getVisibleLights';
import { localizeCitation } from '../../../../domain/rules/localizeCitation';
import type { SearchMatch } from '../../../../domain/search/searchMatch';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useTranslation } from '../../../../i18n/useTranslation';
import { layout } from '../../../../styles/layout';
import { BookmarkButton } from '../../../shared/BookmarkButton';
import { CitationLink } from '../../../shared/CitationLink';
import { MatchedExcerpt } from '../../../shared/MatchedExcerpt';
import { SCENE_MODES, type SceneMode } from '../../../shared/VesselScene';
import { CitationQuizButton } from '../CitationQuizButton';
import { BearingControls } from './BearingControls';
import { createBearingStore } from './bearingStore';
import { LightTable } from './LightTable';
import { TurningScene } from './TurningScene';
import { VesselSignals } from './VesselSignals';

const DEFAULT_BEARING_DEG = 60;
const RESTING_FRACTION = 0.37;
const PICTURE_ASPECT_RATIO = 1.42;
/** The picture, the controls and the first section of the details together. */
const DETAILS_BLOCK_HEIGHT = 950;
const MIN_WIDE_PANE_WIDTH = 600;

export type VesselLightsParams = {
  vesselId: string;
  initialView?: { bearingDeg: number; isMakingWay: boolean };
  match?: SearchMatch;
};

/** One vessel's lights: a screen of its own on a phone, and the list's detail pane on a tablet. */
export function VesselLightsView({ vesselId, initialView, match }: VesselLightsParams) {
  const { t } = useTranslation('lights');
  const { language, getText } = useLanguage();
  const [mode, setMode] = useState<SceneMode>('night');
  const [isMakingWay, setIsMakingWay] = useState(initialView?.isMakingWay ?? true);
  const vessel = vesselCatalog.getById(vesselId);
  const [bearingStore] = useState(() =>
    createBearingStore(initialView?.bearingDeg ?? DEFAULT_BEARING_DEG),
  );
  const scene = { vessel, mode, isMakingWay, bearingStore };
  const pane = usePane();
  const textScale = useTextScale();
  const isWide = pane.role === 'detail' && pane.width >= MIN_WIDE_PANE_WIDTH * textScale;
  const modeControl = (
    <Segments
      label={t('view')}
      options={SCENE_MODES.map(value => ({ value, label: t(`view.${value}`) }))}
      value={mode}
      onChange={setMode}
    />
  );

  return (
    <InstrumentScreen
      title={getText(vessel, 'name')}
      subtitle={`${t(`status.${vessel.status}`)} · ${localizeCitation(vessel.citation, language)}`}
      actions={
        <>
          {isWide && <View style={styles.headerControl}>{modeControl}</View>}
          <BookmarkButton item={{ type: 'vessel', id: vessel.id }} />
        </>
      }
      picturePalette={mode === 'day' ? 'light' : 'dark'}
      sheetPalette="dark"
      restingFraction={RESTING_FRACTION}
      pictureAspectRatio={PICTURE_ASPECT_RATIO}
      renderPicture={area => <TurningScene area={area} {...scene} />}
    >
      <MatchedExcerpt match={match} />
      {!isWide && modeControl}
      <BearingControls isWide={isWide} {...scene} />
      {hasMakingWayLights(vessel) && (
        <ListGroup>
          <SwitchRow
            title={t('makingWay')}
            subtitle={t(isMakingWay ? 'makingWayOn' : 'makingWayOff')}
            isOn={isMakingWay}
            onChange={setIsMakingWay}
          />
        </ListGroup>
      )}
      <BlockList blockHeight={DETAILS_BLOCK_HEIGHT}>
        <Section title={t('recognition')}>
          <AppText>{getText(vessel, 'description')}</AppText>
        </Section>
        <View style={layout.tightColumn}>
          <CitationLink citation={vessel.citation} />
          <CitationQuizButton citation={vessel.citation} category="lights" />
        </View>
        <LightTable vessel={vessel} />
        <VesselSignals vessel={vessel} />
      </BlockList>
    </InstrumentScreen>
  );
}

const styles = StyleSheet.create({
  headerControl: { width: 300 },
});
