import { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { createRange } from '../../domain/arrays';
import type { Backdrop } from '../../domain/problems/problem';
import type { ConstructionColors } from '../../styles/constructionColors';
import { buildLinePath } from '../diagrams/buildLinePath';
import { Numerals } from '../diagrams/Numerals';
import { buildCirclePath, getPolarPoint, type Point } from '../diagrams/polarGeometry';
import { useSvgId } from '../diagrams/useSvgId';
import type { PictureArea } from '../frame/instrumentLayout';
import { measureDistance } from './canvasPaths';
import { getUncoveredBox } from './fitProjection';

/** The coast reaches this far below the top of the uncovered picture. */
export const COAST_HEIGHT = 16;
const GRID_SPACING = 150;
const COAST_STEP = 12;
const ROSE_RADIUS = 32;
const SOUNDING_SPACING = 84;
const SOUNDING_FONT_SIZE = 11;

interface ChartBackdropProps {
  backdrop: Backdrop;
  area: PictureArea;
  colors: ConstructionColors;
  isFree(center: Point, side: number): boolean;
}

/** Returns the outline of everything inshore of an uneven line at about `y`, rising to the east. */
function buildContour(width: number, y: number, roughness: number): string {
  const points = createRange(Math.ceil(width / COAST_STEP) + 3).map(index => {
    const x = (index - 1) * COAST_STEP;
    return {
      x,
      y: y - (12 * x) / width + 6 * Math.sin(x / 37 + y) + roughness * Math.sin(index * index),
    };
  });
  return `${buildLinePath(points)}V-9H${-COAST_STEP}Z`;
}

function CompassRose({ center, color }: { center: Point; color: string }) {
  const starPoints = createRange(8).map(index =>
    getPolarPoint(center, index % 2 === 0 ? 0.62 * ROSE_RADIUS : 4, 45 * index),
  );
  const ticks = createRange(36).map(index =>
    buildLinePath(
      [ROSE_RADIUS, ROSE_RADIUS - (index % 3 === 0 ? 6 : 3)].map(radius =>
        getPolarPoint(center, radius, 10 * index),
      ),
    ),
  );
  return (
    <>
      <Path
        d={buildCirclePath(center, ROSE_RADIUS) + ticks.join('')}
        fill="none"
        stroke={color}
        strokeOpacity={0.7}
        strokeWidth={0.8}
      />
      <Path d={`${buildLinePath(starPoints)}Z`} fill={color} fillOpacity={0.7} />
    </>
  );
}

function Sky({ area: { width, height }, colors }: Pick<ChartBackdropProps, 'area' | 'colors'>) {
  const id = useSvgId();
  return (
    <>
      <Defs>
        <LinearGradient id={id} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.zenith} />
          <Stop offset={0.6} stopColor={colors.sky} />
        </LinearGradient>
      </Defs>
      <Rect width={width} height={height} fill={`url(#${id})`} />
    </>
  );
}

/** The ground of a problem's picture. A chart's coast, rose and soundings are invented decoration. */
export function ChartBackdrop({ backdrop, area, colors, isFree }: ChartBackdropProps) {
  const { width, height } = area;
  if (backdrop === 'graph') return null;
  if (backdrop === 'sky') return <Sky area={area} colors={colors} />;

  const box = getUncoveredBox(area);
  const listOffsets = (length: number, spacing: number) =>
    createRange(Math.ceil(length / spacing)).map(index => (index + 0.6) * spacing);
  const gridPath = [
    ...listOffsets(width, GRID_SPACING).map(x => `M${x} 0V${height}`),
    ...listOffsets(height - box.top, GRID_SPACING).map(y => `M0 ${box.top + y}H${width}`),
  ].join('');
  const roseInset = ROSE_RADIUS + 18;
  const roseCenter = [(box.top + box.bottom) / 2, box.bottom - roseInset - 14, box.top + roseInset]
    .flatMap(y => [box.right - roseInset, box.left + roseInset].map(x => ({ x, y })))
    .find(center => isFree(center, 2 * ROSE_RADIUS + 8));
  const soundingPoints = listOffsets(box.bottom - box.top - 70, SOUNDING_SPACING)
    .flatMap(y =>
      listOffsets(width, SOUNDING_SPACING).map(x => ({
        x: x - 20 * Math.cos(x * y),
        y: box.top + y - 16 + 16 * Math.sin(x + y),
      })),
    )
    .filter(
      point => isFree(point, 36) && (!roseCenter || measureDistance(point, roseCenter) > roseInset),
    );
  const soundings = soundingPoints.map(({ x, y }) => ({
    x,
    y,
    text: String(Math.round(5 + (y - box.top) / 9 + (8 * x) / width)),
  }));

  return (
    <>
      <Path d={gridPath} stroke={colors.grid} strokeWidth={0.8} />
      {backdrop === 'chart' && (
        <>
          <Path
            d={buildContour(width, box.top + 54, 0)}
            fill={colors.sea}
            fillOpacity={0.4}
            stroke={colors.grid}
          />
          <Path d={buildContour(width, box.top + 32, 0)} fill={colors.sea} stroke={colors.grid} />
          <Path
            d={buildContour(width, box.top + 10, 2.5)}
            fill={colors.land}
            stroke={colors.coast}
          />
          <Numerals
            numerals={soundings}
            fontSize={SOUNDING_FONT_SIZE}
            color={colors.guide}
            opacity={0.75}
          />
        </>
      )}
      {roseCenter && <CompassRose center={roseCenter} color={colors.magenta} />}
    </>
  );
}
