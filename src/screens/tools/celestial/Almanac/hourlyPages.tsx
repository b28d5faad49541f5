import { useMemo } from 'react';
import { AppText } from '../../../../components/common/AppText';
import { FigureRow } from '../../../../components/common/FigureRow';
import {
  computeBodyAlmanac,
  computeHourlyAriesGhaDeg,
  type AlmanacHour,
} from '../../../../domain/celestial/almanac';
import { hasDisc, type SolarSystemBody } from '../../../../domain/celestial/body';
import {
  formatArcmin,
  formatCorrection,
  formatHourAngle,
} from '../../../../domain/celestial/formatAngles';
import { formatClockTime } from '../../../../domain/clockZone';
import { formatCoordinate } from '../../../../domain/geodesy/formatPosition';
import { padNumber } from '../../../../domain/text/formatNumbers';
import { HOUR_MS, MINUTE_MS } from '../../../../domain/time';
import { useNowMs } from '../../../../hooks/useNowMs';
import { useTranslation } from '../../../../i18n/useTranslation';
import { AlmanacTable, type AlmanacColumn } from './AlmanacTable';

const COLUMNS = {
  gha: { title: 'GHA', flex: 9, formatValue: hour => formatHourAngle(hour.ghaDeg) },
  v: { title: 'v', flex: 6, formatValue: hour => formatArcmin(hour.vDeg) },
  dec: { title: 'Dec', flex: 9, formatValue: hour => formatCoordinate(hour.decDeg, 'lat') },
  d: { title: 'd', flex: 6, formatValue: hour => formatCorrection(hour.dDeg) },
  hp: { title: 'HP', flex: 5, formatValue: hour => formatArcmin(hour.horizontalParallaxDeg) },
} satisfies Record<string, AlmanacColumn & { formatValue(hour: AlmanacHour): string }>;

function listColumns(body: SolarSystemBody) {
  const { gha, v, dec, d, hp } = COLUMNS;
  if (body === 'sun') return [gha, dec, d];
  return body === 'moon' ? [gha, v, dec, d, hp] : [gha, v, dec, d];
}

interface HourlyTableProps {
  date: string;
  columns: AlmanacColumn[];
  valuesByHour: string[][];
}

function HourlyTable({ date, columns, valuesByHour }: HourlyTableProps) {
  const currentHour = Math.floor((useNowMs(MINUTE_MS) - Date.parse(date)) / HOUR_MS);
  return (
    <AlmanacTable
      columns={[{ title: 'UT', flex: 3.2 }, ...columns]}
      rows={valuesByHour.map((values, hour) => ({ heading: padNumber(hour, 2), values }))}
      highlightedRowIndex={currentHour}
    />
  );
}

export function BodyPage({ body, date }: { body: SolarSystemBody; date: string }) {
  const { t } = useTranslation('celestial');
  const { hours, midday, meridianPassageMs } = useMemo(
    () => computeBodyAlmanac(body, date),
    [body, date],
  );
  const columns = listColumns(body);
  const passage =
    meridianPassageMs === null
      ? { value: t('none') }
      : { value: formatClockTime(meridianPassageMs, 0), unit: 'UT' };
  return (
    <>
      <FigureRow
        figures={[
          hasDisc(body)
            ? { label: t('almanac.semiDiameter'), value: formatArcmin(midday.semiDiameterDeg) }
            : { label: 'SHA', value: formatHourAngle(midday.shaDeg) },
          { label: t('almanac.parallax'), value: formatArcmin(midday.horizontalParallaxDeg) },
          { label: t('almanac.meridianPassage'), ...passage },
        ]}
      />
      <HourlyTable
        date={date}
        columns={columns}
        valuesByHour={hours.map(hour => columns.map(column => column.formatValue(hour)))}
      />
      <AppText variant="caption" color="muted">
        {t('almanac.bodyNote')}
      </AppText>
    </>
  );
}

export function AriesPage({ date }: { date: string }) {
  const { t } = useTranslation('celestial');
  const valuesByHour = computeHourlyAriesGhaDeg(date).map(ghaDeg => [formatHourAngle(ghaDeg)]);
  return (
    <>
      <AppText variant="caption" color="muted">
        {t('almanac.ariesNote')}
      </AppText>
      <HourlyTable date={date} columns={[COLUMNS.gha]} valuesByHour={valuesByHour} />
    </>
  );
}
