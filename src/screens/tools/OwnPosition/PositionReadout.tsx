import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { FigureRow } from '../../../components/common/FigureRow';
import { Pill } from '../../../components/common/Pill';
import { formatCoordinate } from '../../../domain/geodesy/formatPosition';
import type { ResolvedPosition } from '../../../domain/location/positionChoice';
import { formatBearing } from '../../../domain/text/formatNumbers';
import { useUnits } from '../../../hooks/useUnits';
import { formatDate } from '../../../i18n/formatDate';
import { useLanguage } from '../../../i18n/useLanguage';
import { layout } from '../../../styles/layout';
import { useAgeText } from '../../shared/position/useAgeText';
import { useSourceLabel } from '../../shared/position/useSourceLabel';
import { ReadoutPanel } from '../../shared/ReadoutPanel';
import { useAccuracyFigure } from '../shared/useAccuracyFigure';

const AXES = ['lat', 'lon'] as const;

/** The position in large figures, with its source and motion. Without a fix, the last good one. */
export function PositionReadout(ownPosition: ResolvedPosition) {
  const { fix, lastGoodFix, reckoning } = ownPosition;
  const { t } = useTranslation(['ownPosition', 'location']);
  const { language } = useLanguage();
  const { text, icon, tone } = useSourceLabel(ownPosition);
  const { formatAge } = useAgeText(reckoning !== null);
  const speed = useUnits('speed');
  const accuracyFigure = useAccuracyFigure(fix);
  const position = ownPosition.position ?? lastGoodFix;
  const motionFigures = [
    { label: t('speed'), ...speed.formatParts(fix?.sogKn ?? null, 1) },
    { label: t('course'), value: formatBearing(fix?.cogDeg ?? null) },
  ];

  return (
    <ReadoutPanel>
      <View style={layout.wrappedRow}>
        <Pill label={text} icon={icon} tone={tone} />
      </View>
      <View accessible>
        {position ? (
          AXES.map(axis => (
            <AppText key={axis} variant="display" color={fix ? 'text' : 'muted'} isCompact>
              {formatCoordinate(position[axis], axis, reckoning ? 1 : 3)}
            </AppText>
          ))
        ) : (
          <AppText variant="title" color="muted">
            {t('location:noPosition')}
          </AppText>
        )}
        {reckoning && (
          <AppText variant="caption" color="muted">
            {t('reckonedFrom', {
              source: t(`source.${reckoning.fix.origin}`),
              time: formatDate(reckoning.fix.timeMs, 'time', language),
              age: formatAge(reckoning.fix.timeMs),
            })}
          </AppText>
        )}
      </View>
      {fix && (
        <FigureRow
          surface="none"
          size="medium"
          figures={reckoning ? motionFigures : [...motionFigures, accuracyFigure]}
        />
      )}
    </ReadoutPanel>
  );
}
