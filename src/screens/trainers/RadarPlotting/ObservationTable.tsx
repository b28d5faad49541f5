import { Table } from '../../../components/common/Table';
import {
  formatPlotTime,
  PLOT_INTERVAL_MINUTES,
  type PlottingProblem,
} from '../../../domain/plotting/plottingProblem';
import { formatBearing, formatDecimal } from '../../../domain/text/formatNumbers';
import { useTranslation } from '../../../i18n/useTranslation';

export function ObservationTable({ problem }: { problem: PlottingProblem }) {
  const { t } = useTranslation('plotting');
  return (
    <Table
      rows={[
        [t('time'), t('bearing'), t('range')],
        ...problem.observations.map(({ bearingDeg, rangeNm }, index) => [
          formatPlotTime(problem, index * PLOT_INTERVAL_MINUTES),
          formatBearing(bearingDeg),
          formatDecimal(rangeNm, 1),
        ]),
      ]}
    />
  );
}
