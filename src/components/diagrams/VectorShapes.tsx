import { Fragment, type ReactElement } from 'react';
import { ClipPath, Defs, G, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';
import { useSvgId } from './useSvgId';
import { buildRectPath, listStopOffsets, type Gradient, type VectorShape } from './vectorShape';

function collectGradients(shapes: readonly VectorShape[], gradients = new Set<Gradient>()) {
  shapes.forEach(shape => {
    if ('shapes' in shape) collectGradients(shape.shapes, gradients);
    else if (typeof shape.fill === 'object') gradients.add(shape.fill);
  });
  return gradients;
}

function GradientDefinition({ gradient, idPrefix }: { gradient: Gradient; idPrefix: string }) {
  const offsets = listStopOffsets(gradient);
  const stops = gradient.stops.map(({ color, opacity = 1 }, index) => (
    <Stop key={index} offset={offsets[index]} stopColor={color} stopOpacity={opacity} />
  ));
  const props = { id: idPrefix + gradient.id, gradientUnits: 'userSpaceOnUse' } as const;
  if ('radius' in gradient) {
    return (
      <RadialGradient {...props} cx={0} cy={0} r={gradient.radius}>
        {stops}
      </RadialGradient>
    );
  }
  const { start, end } = gradient;
  return (
    <LinearGradient {...props} x1={start.x} y1={start.y} x2={end.x} y2={end.y}>
      {stops}
    </LinearGradient>
  );
}

/** `parentId` is unique to the group that holds `shapes`. */
function renderShapes(
  shapes: readonly VectorShape[],
  idPrefix: string,
  parentId = idPrefix,
): ReactElement[] {
  return shapes.map((shape, index) => {
    if ('d' in shape) {
      const { fill = 'none' } = shape;
      const paint = typeof fill === 'string' ? fill : `url(#${idPrefix}${fill.id})`;
      return <Path key={index} {...shape} fill={paint} />;
    }
    const { transform, opacity, clipRect, clipPath = clipRect && buildRectPath(clipRect) } = shape;
    const id = `${parentId}-${index}`;
    return (
      <Fragment key={index}>
        {clipPath && (
          <Defs>
            <ClipPath id={id}>
              <Path d={clipPath} />
            </ClipPath>
          </Defs>
        )}
        <G transform={transform} opacity={opacity} clipPath={clipPath && `url(#${id})`}>
          {renderShapes(shape.shapes, idPrefix, id)}
        </G>
      </Fragment>
    );
  });
}

/** `shapes` as SVG elements. */
export function VectorShapes({ shapes }: { shapes: readonly VectorShape[] }) {
  const idPrefix = useSvgId();
  const gradients = Array.from(collectGradients(shapes));
  return (
    <>
      {gradients.length > 0 && (
        <Defs>
          {gradients.map(gradient => (
            <GradientDefinition key={gradient.id} gradient={gradient} idPrefix={idPrefix} />
          ))}
        </Defs>
      )}
      {renderShapes(shapes, idPrefix)}
    </>
  );
}
