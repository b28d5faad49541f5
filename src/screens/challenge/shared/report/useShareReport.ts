import { resolveStudyFigure, type ResolvedStudyFigure } from '../../../../catalog/studyFigures';
import type { ClassReport } from '../../../../domain/challenge/classReport';
import { formatResultsCsv } from '../../../../domain/challenge/formatResultsCsv';
import type { StudyFigureReference } from '../../../../domain/studyFigure';
import { formatBearing } from '../../../../domain/text/formatNumbers';
import { getLocalDate } from '../../../../domain/time';
import { useServices } from '../../../../hooks/useServices';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useTranslation } from '../../../../i18n/useTranslation';

/** Returns a function that shares `report` as a CSV file. */
export function useShareReport({ code, heldAtMs, results }: ClassReport): () => Promise<void> {
  const { t } = useTranslation(['challenge', 'common']);
  const { language, getText } = useLanguage();
  const { files } = useServices();

  function getSubjectName(figure: ResolvedStudyFigure): string {
    switch (figure.kind) {
      case 'lights':
      case 'vesselByDay':
        return getText(figure.vessel, 'name');
      case 'shape':
        return getText(figure.shape, 'name');
      case 'buoy':
        return getText(figure.buoy, 'name');
      case 'rhythm':
        return figure.notation;
      case 'flags':
        return figure.flags.map(flag => getText(flag, 'name')).join(t('common:listSeparator'));
      case 'sound':
        return getText(figure.signal, 'name');
      case 'drawing':
        return getText(figure.drawing, 'description');
    }
  }

  function getFigureName(reference: StudyFigureReference): string {
    const figure = resolveStudyFigure(reference);
    if (!figure) return '';
    const bearing = 'bearingDeg' in figure ? formatBearing(figure.bearingDeg) : '';
    return t(`figure.${figure.kind}`, { name: getSubjectName(figure), bearing });
  }

  return () => {
    const name = `rubban-challenge-${getLocalDate(heldAtMs)}-${code}.csv`;
    const text = formatResultsCsv(results, {
      language,
      getHeading: column => t(`column.${column}`),
      getMarkName: mark => t(`mark.${mark}`),
      getFigureName,
    });
    return files.shareTextFile({ name, text }, 'text/csv');
  };
}
