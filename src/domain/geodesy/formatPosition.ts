import { padNumber } from '../text/formatNumbers';
import type { Position } from './position';

const AXIS_FORMATS = {
  lat: { degreeDigitCount: 2, positiveLetter: 'N', negativeLetter: 'S' },
  lon: { degreeDigitCount: 3, positiveLetter: 'E', negativeLetter: 'W' },
};

/** Formats as degrees and minutes, such as 056°15.0′E. The minutes never round to 60. */
export function formatCoordinate(
  angleDeg: number,
  axis: keyof Position,
  fractionDigitCount = 1,
): string {
  const { degreeDigitCount, positiveLetter, negativeLetter } = AXIS_FORMATS[axis];
  const totalMinutes = Number((Math.abs(angleDeg) * 60).toFixed(fractionDigitCount));
  const degreesText = padNumber(Math.floor(totalMinutes / 60), degreeDigitCount);
  const minutes = totalMinutes % 60;
  const minutesText = `${minutes < 10 ? '0' : ''}${minutes.toFixed(fractionDigitCount)}`;
  const letter = angleDeg < 0 && totalMinutes > 0 ? negativeLetter : positiveLetter;
  return `${degreesText}°${minutesText}′${letter}`;
}

/** Formats as 26°34.5′N 056°15.0′E. One decimal of a minute is 185 m, and three are 2 m. */
export function formatPosition({ lat, lon }: Position, fractionDigitCount = 1): string {
  const latitudeText = formatCoordinate(lat, 'lat', fractionDigitCount);
  return `${latitudeText} ${formatCoordinate(lon, 'lon', fractionDigitCount)}`;
}
