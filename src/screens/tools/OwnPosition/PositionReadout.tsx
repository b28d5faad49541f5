import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { FigureRow } from '../../../components/common/FigureRow';
import { LeftToRight } from '../../../components/common/LeftToRight';
import { Pill } from '../../../components/common/Pill';
import { formatCoordinate } from '../../../domain/geodesy/formatPosition';
import type { ResolvedPosition } from '../../../domain/location/positionChoice';
import { formatBearing } from '../../../domain/text/formatNumbers';
import { useUnits } from '../../../hooks/useUnits';
import { formatDate } from '../../../i18n/formatDate';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { useAgeText } from '../../shared/position/useAgeText';
import {
  summarizeSource,
  useSourceLabel,
  type SourceSummary,
} from '../../shared/position/useSourceLabel';
import { ReadoutPanel } from '../../shared/ReadoutPanel';
import { useAccuracyFigure } from '../shared/useAccuracyFigure';

const AXES = ['lat', 'lon'] as const;

const SourceRow = memo(function SourceRow(summary: SourceSummary) {
  const { text, icon, tone } = useSourceLabel(summary);
  return (
    <View style={layout.wrappedRow}>
      <Pill label={text} icon={icon} tone={tone} />
    </View>
  );
});

interface MotionFiguresProps {
  sogKn: number | null;
  cogDeg: number | null;
  /** Left out under dead reckoning, whose label states its uncertainty. */
  accuracyM: number | undefined;
}

function MotionFigures({ sogKn, cogDeg, accuracyM }: MotionFiguresProps) {
  const { t } = useTranslation('ownPosition');
  const speed = useUnits('speed');
  const accuracyFigure = useAccuracyFigure(accuracyM);
  const figures = [
    { label: t('speed'), ...speed.formatParts(sogKn, 1) },
    { label: t('course'), value: formatBearing(cogDeg) },
    ...(accuracyM === undefined ? [] : [accuracyFigure]),
  ];
  return <FigureRow surface="none" size="medium" figures={figures} />;
}

/** The position in large figures, with its source and motion. Without a fix, the last good one. */
export function PositionReadout(ownPosition: ResolvedPosition) {
  const { fix, lastGoodFix, reckoning } = ownPosition;
  const { t } = useTranslation(['ownPosition', 'location']);
  const { language } = useLanguage();
  const { formatAge } = useAgeText(reckoning !== null);
  const position = ownPosition.position ?? lastGoodFix;

  return (
    <ReadoutPanel>
      <SourceRow {...summarizeSource(ownPosition)} />
      <View accessible>
        {position ? (
          <LeftToRight style={styles.coordinates}>
            {AXES.map(axis => (
              <AppText key={axis} variant="display" color={fix ? 'text' : 'muted'} isCompact>
                {formatCoordinate(position[axis], axis, reckoning ? 1 : 3)}
              </AppText>
            ))}
          </LeftToRight>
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
        <MotionFigures
          sogKn={fix.sogKn}
          cogDeg={fix.cogDeg}
          accuracyM={reckoning ? undefined : fix.accuracyM}
        />
      )}
    </ReadoutPanel>
  );
}

const styles = StyleSheet.create({
  // The longitude has one more digit, so aligning the ends aligns the minutes.
  coordinates: { alignSelf: 'flex-start', alignItems: 'flex-end' },
});
