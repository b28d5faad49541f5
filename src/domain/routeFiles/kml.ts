import { MAX_READ_POINT_COUNT, type XmlPoint, type XmlRoute } from './xmlRoute';
import { findChild, getChildText, listChildren, type XmlElement } from './xmlTree';

export const KML_TAGS = 'kml Placemark name LineString Point coordinates Track coord'.split(' ');

/** "longitude,latitude[,altitude]". Some programs put spaces around the commas. */
const COORDINATE_TUPLE = /[^\s,]+(?: ?, *[^\s,]+)*/g;

function readTuple(tuple: string, name = ''): XmlPoint {
  const [lonText = '', latText = '', , extraText] = tuple.split(/[\s,]+/, 4);
  // A fourth number means decimal commas or no space between tuples. Neither is read by guessing.
  return extraText === undefined
    ? { name, latText, lonText }
    : { name, latText: tuple, lonText: '' };
}

function listLinePoints(line: XmlElement): XmlPoint[] {
  const points: XmlPoint[] = [];
  for (const [tuple] of getChildText(line, 'coordinates').matchAll(COORDINATE_TUPLE)) {
    if (points.push(readTuple(tuple)) === MAX_READ_POINT_COUNT) break;
  }
  return points;
}

function listTrackPoints(track: XmlElement): XmlPoint[] {
  return listChildren(track, 'coord')
    .slice(0, MAX_READ_POINT_COUNT)
    .map(({ text }) => readTuple(text.trim()));
}

/** Yields each placemark that has lines or tracks; without any, the pins as one route. */
export function* readKmlRoutes(kml: XmlElement): Generator<XmlRoute> {
  const placemarks = listChildren(kml, 'Placemark');
  const paths = placemarks.filter(
    placemark => findChild(placemark, 'LineString') ?? findChild(placemark, 'Track'),
  );
  for (const path of paths) {
    const segments = [
      ...listChildren(path, 'LineString').map(listLinePoints),
      ...listChildren(path, 'Track').map(listTrackPoints),
    ];
    yield { name: getChildText(path, 'name'), segments };
  }
  if (paths.length > 0) return;

  const pins = placemarks
    .filter(placemark => findChild(placemark, 'Point'))
    .slice(0, MAX_READ_POINT_COUNT)
    .map(pin =>
      readTuple(getChildText(findChild(pin, 'Point'), 'coordinates'), getChildText(pin, 'name')),
    );
  yield { name: getChildText(kml, 'name'), segments: [pins] };
}
