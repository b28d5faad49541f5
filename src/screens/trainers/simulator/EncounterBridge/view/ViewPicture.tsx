import { Picture, Skia } from '@shopify/react-native-skia';
import { useEffect } from 'react';
import { PixelRatio } from 'react-native';
import { useDerivedValue, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { shallowEqual } from 'react-redux';
import { useElapsedMs } from '../../../../../components/common/useElapsedMs';
import { recordPicture } from '../../../../../components/diagrams/skia';
import type { Sighting } from '../../../../../domain/encounters/sightings';
import { useMapFonts } from '../../../../../map/useMapFonts';
import type { BridgeStore } from '../bridgeStore';
import { rasterizeTextures, type RecordedTexture, type Textures } from '../canvas/textures';
import type { BridgeMotion } from '../useBridgeMotion';
import { drawCompassTape, recordCompassTape } from './compassTape';
import { drawScenery, recordScenery, recordViewTextures, type SceneryOptions } from './scenery';
import { createVesselRecorder, type RecordedVessel } from './vessels';
import type { TextureName } from './viewFrame';

interface ViewPictureProps {
  options: SceneryOptions;
  store: BridgeStore;
  motion: BridgeMotion;
  /** The target that the compass tape marks. */
  markedIndex: number | undefined;
  textScale: number;
  isActive: boolean;
  isMotionReduced: boolean;
}

function replaceTextures(
  textures: SharedValue<Textures<TextureName>>,
  recordings: readonly RecordedTexture<TextureName>[],
  pixelRatio: number,
): void {
  'worklet';
  for (const texture of Object.values(textures.get())) texture?.image.dispose();
  textures.set(rasterizeTextures(Skia, recordings, pixelRatio));
}

/** The UI thread rasterizes the textures, as it does a native SVG view. */
function useTextures(options: SceneryOptions) {
  const textures = useSharedValue<Textures<TextureName>>({});
  useEffect(() => {
    const pixelRatio = PixelRatio.get();
    scheduleOnUI(replaceTextures, textures, recordViewTextures(Skia, options), pixelRatio);
    return () => scheduleOnUI(replaceTextures, textures, [], pixelRatio);
  }, [options, textures]);
  return textures;
}

/** Follows the store without rendering. */
function useVessels({ options, store, isMotionReduced }: ViewPictureProps) {
  const vessels = useSharedValue<RecordedVessel[]>([]);
  useEffect(() => {
    const recordSighting = createVesselRecorder(Skia, {
      geometry: options.geometry,
      visibility: options.setup.visibility,
      isFlashing: !isMotionReduced,
    });
    let shownSightings: Sighting[] | undefined;
    let shownVessels: RecordedVessel[] | undefined;
    function updateVessels() {
      const { sightings } = store.getState();
      if (sightings === shownSightings) return;
      shownSightings = sightings;
      const nextVessels = sightings.map(recordSighting);
      if (!shallowEqual(nextVessels, shownVessels)) vessels.set(nextVessels);
      shownVessels = nextVessels;
    }
    updateVessels();
    return store.subscribe(updateVessels);
  }, [options, store, isMotionReduced, vessels]);
  return vessels;
}

/** Redraws the view on the UI thread. As a child of a Skia `Canvas`, it has none of the app's contexts. */
export function ViewPicture(props: ViewPictureProps) {
  const { options, motion, markedIndex, textScale, isActive, isMotionReduced } = props;
  const { geometry, theme } = options;
  const { pose, lookDeg } = motion;
  const elapsedMs = useElapsedMs(isActive && !isMotionReduced);
  const textures = useTextures(options);
  const vessels = useVessels(props);
  const typeface = useMapFonts()?.semibold;
  const scenery = recordScenery(Skia, options);
  const tape =
    typeface && recordCompassTape(Skia, geometry, { colors: theme.colors, typeface, textScale });
  const picture = useDerivedValue(() =>
    recordPicture(Skia, canvas => {
      const frame = {
        canvas,
        geometry,
        textures: textures.get(),
        pose: pose.get(),
        lookDeg: lookDeg.get(),
        elapsedMs: elapsedMs.get(),
      };
      drawScenery(frame, scenery, vessels.get());
      if (tape) drawCompassTape(frame, tape, markedIndex);
    }),
  );
  return <Picture picture={picture} />;
}
