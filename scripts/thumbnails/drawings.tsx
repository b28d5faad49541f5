import type { ReactElement } from 'react';
import Svg from 'react-native-svg';
import { bookCatalog } from '../../src/catalog/books';
import { buoyCatalog } from '../../src/catalog/buoys';
import { distressSignalCatalog } from '../../src/catalog/distressSignals';
import { scenarioCatalog } from '../../src/catalog/encounters';
import { flagCatalog } from '../../src/catalog/flags';
import { lifeSavingSignalCatalog } from '../../src/catalog/lifeSavingSignals';
import { ruleHeadingCatalog, ruleSceneCatalog } from '../../src/catalog/rules';
import { shapeCatalog } from '../../src/catalog/shapes';
import { vesselCatalog } from '../../src/catalog/vessels';
import { BuoyDayFigure } from '../../src/components/buoys/BuoyDayFigure';
import { FLAG_OUTLINES } from '../../src/components/flags/flagGeometry';
import { FlagSymbol } from '../../src/components/flags/FlagSymbol';
import { ShipStill } from '../../src/components/rules/SceneStill';
import { ShapeFigure } from '../../src/components/shapes/ShapeFigure';
import { TOPIC_PICTURES } from '../../src/components/topics/topicPictures';
import type { FlagDesign } from '../../src/domain/flags/flag';
import { JAMMING_LEVELS } from '../../src/domain/jamming/jammingCells';
import { getSceneShipId } from '../../src/domain/rules/ruleScene';
import {
  getThumbnailKey,
  type ThumbnailKind,
  type ThumbnailSize,
} from '../../src/domain/thumbnail';
import { BEAUFORT_FORCES } from '../../src/domain/weather/getBeaufortForce';
import { CoverPicture } from '../../src/screens/books/shared/covers/CoverPicture';
import { DistressFigure } from '../../src/screens/shared/DistressFigure';
import { TRAINER_PICTURES } from '../../src/screens/shared/trainerPictures/trainerPictures';
import { ScenePicture } from '../../src/screens/trainers/simulator/shared/scene/ScenePicture';
import { JammingCellDrawing } from './JammingCellDrawing';
import { RuleDrawing } from './RuleDrawing';
import { SeaDrawing } from './sea/SeaDrawing';
import { VesselDrawing } from './VesselDrawing';

/** Each is three times the width in points at which a phone shows the image. */
const ICON_WIDTH_PX = 330;
const TILE_WIDTH_PX = 540;
const SCREEN_WIDTH_PX = 1080;

export interface Drawing {
  key: string;
  widthPx: number;
  /** Renders one `Svg`. Native views around it, such as a `Diagram`'s labels, are not drawn. */
  element: ReactElement;
}

function defineDrawings<Item extends { id: string }>(
  kind: ThumbnailKind,
  items: readonly Item[],
  widthPx: number,
  renderItem: (item: Item) => ReactElement,
): Drawing[] {
  const size: ThumbnailSize = widthPx === SCREEN_WIDTH_PX ? 'large' : 'small';
  return items.map(item => ({
    key: getThumbnailKey(kind, item.id, size),
    widthPx,
    element: renderItem(item),
  }));
}

/** The margin of 1 holds the flag's edge. */
function FlagDrawing({ design }: { design: FlagDesign }) {
  const { width, height } = FLAG_OUTLINES[design.outline];
  return (
    <Svg viewBox={`0 0 ${width + 2} ${height + 2}`}>
      <FlagSymbol design={design} x={1} y={1} />
    </Svg>
  );
}

export function listDrawings(): Drawing[] {
  const flags = flagCatalog.listAll().filter(entry => entry.kind !== 'signal');
  const rules = ruleHeadingCatalog.listAll();
  const jammingLevels = JAMMING_LEVELS.map(id => ({ id }));
  const forces = BEAUFORT_FORCES.map(force => ({ id: String(force), force }));
  const sceneShips = ruleSceneCatalog.listAll().flatMap(scene =>
    scene.ships.map((_, shipIndex) => ({
      id: getSceneShipId(scene, shipIndex),
      scene,
      shipIndex,
    })),
  );
  return [
    defineDrawings('vessel', vesselCatalog.listAll(), TILE_WIDTH_PX, vessel => (
      <VesselDrawing vessel={vessel} />
    )),
    defineDrawings('shape', shapeCatalog.listAll(), TILE_WIDTH_PX, shape => (
      <ShapeFigure shape={shape} />
    )),
    defineDrawings('buoy', buoyCatalog.listAll(), TILE_WIDTH_PX, buoy => (
      <BuoyDayFigure buoy={buoy} isThumbnail />
    )),
    defineDrawings('flag', flags, ICON_WIDTH_PX, flag => <FlagDrawing design={flag.design} />),
    defineDrawings('distress', distressSignalCatalog.listAll(), TILE_WIDTH_PX, signal => (
      <DistressFigure signal={signal} isThumbnail />
    )),
    defineDrawings('scenario', scenarioCatalog.listAll(), TILE_WIDTH_PX, scenario => (
      <ScenePicture setup={scenario} />
    )),
    defineDrawings('lifeSaving', lifeSavingSignalCatalog.listAll(), TILE_WIDTH_PX, signal => (
      <DistressFigure signal={signal} isThumbnail />
    )),
    defineDrawings('cover', bookCatalog.listAll(), TILE_WIDTH_PX, book => (
      <CoverPicture bookId={book.id} />
    )),
    defineDrawings('jammingCell', jammingLevels, ICON_WIDTH_PX, ({ id }) => (
      <JammingCellDrawing level={id} />
    )),
    ...(['sea', 'seaWithBuoy'] as const).map(kind =>
      defineDrawings(kind, forces, SCREEN_WIDTH_PX, ({ force }) => (
        <SeaDrawing force={force} hasBuoy={kind === 'seaWithBuoy'} />
      )),
    ),
    defineDrawings('sceneShip', sceneShips, TILE_WIDTH_PX, ship => <ShipStill {...ship} />),
    ...[ICON_WIDTH_PX, SCREEN_WIDTH_PX].map(widthPx =>
      defineDrawings('rule', rules, widthPx, rule => (
        <RuleDrawing ruleId={rule.id} isLarge={widthPx === SCREEN_WIDTH_PX} />
      )),
    ),
    ...[TILE_WIDTH_PX, SCREEN_WIDTH_PX].flatMap(widthPx => [
      defineDrawings('topic', TOPIC_PICTURES, widthPx, ({ Picture }) => <Picture />),
      defineDrawings('trainer', TRAINER_PICTURES, widthPx, ({ Picture }) => <Picture />),
    ]),
  ].flat();
}
