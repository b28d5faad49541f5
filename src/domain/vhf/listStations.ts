import { computeDistanceNm } from '../geodesy/greatCircle';
import type { Position } from '../geodesy/position';
import { getLocalizedText, type Language } from '../language';
import type { Port } from '../tides/port';
import type { OwnStation } from './ownStation';
import type { VhfEntry } from './vhfEntry';

/** A listed entry, the user's own station, or both: an entry that the user corrected. */
export type Station = {
  id: string;
  portNameEn: string;
  portNameAr: string;
  callName: string | null;
  channel: string;
  /** The tide port at which a listed entry is. */
  port?: Port;
  distanceNm?: number;
} & ({ entry: VhfEntry; ownStation?: undefined } | { entry?: VhfEntry; ownStation: OwnStation });

function createOwnStation(ownStation: OwnStation, entry?: VhfEntry): Station {
  const { id, name, callName, channel } = ownStation;
  // A correction that leaves the name alone keeps it in both languages.
  const hasListedName = entry && [entry.portNameEn, entry.portNameAr].includes(name);
  const { portNameEn, portNameAr } = hasListedName ? entry : { portNameEn: name, portNameAr: name };
  return { id, portNameEn, portNameAr, callName: callName || null, channel, entry, ownStation };
}

/** Returns the stations that the user added, and then `entries` with the user's corrections. */
export function listStations(
  entries: readonly VhfEntry[],
  ownStations: readonly OwnStation[],
  ports: readonly Port[],
): Station[] {
  const addedStations = ownStations.filter(({ id }) => !entries.some(entry => entry.id === id));
  return [
    ...addedStations.map(ownStation => createOwnStation(ownStation)),
    ...entries.map(entry => {
      const correction = ownStations.find(({ id }) => id === entry.id);
      const station = correction ? createOwnStation(correction, entry) : { ...entry, entry };
      return { ...station, port: ports.find(({ id }) => id === entry.portId) };
    }),
  ];
}

/** Sets `distanceNm` and sorts by it. Stations with no known position follow, in their order. */
export function sortStationsByDistance(stations: readonly Station[], origin: Position): Station[] {
  const getSortKey = ({ distanceNm }: Station) => distanceNm ?? Number.MAX_VALUE;
  return stations
    .map(station => {
      const position = station.ownStation?.position ?? station.port;
      return { ...station, distanceNm: position && computeDistanceNm(origin, position) };
    })
    .sort((left, right) => getSortKey(left) - getSortKey(right));
}

/** A correction replaces the listed note, which may describe other channels. */
export function getStationNote({ entry, ownStation }: Station, language: Language): string {
  if (ownStation) return ownStation.note;
  return entry.note ? getLocalizedText(entry.note, 'text', language) : '';
}
