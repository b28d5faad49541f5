import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { BlockList } from '../../../../components/common/BlockList';
import { Notice } from '../../../../components/common/Notice';
import { Screen } from '../../../../components/common/Screen';
import {
  MAX_RELIABLE_BEARING_ALTITUDE_DEG,
  type CompassCheck,
} from '../../../../domain/celestial/checkCompass';
import { formatUtDate, type Observation } from '../../../../domain/celestial/observation';
import {
  RELIABLE_SIGHT_LIMITS,
  type SightReduction,
} from '../../../../domain/celestial/reduceSight';
import { formatClockTime } from '../../../../domain/clockZone';
import { formatDate } from '../../../../i18n/formatDate';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useTranslation } from '../../../../i18n/useTranslation';
import { RADIUS, SPACING } from '../../../../styles/metrics';
import { createThemedStyles } from '../../../../styles/theme';

/** With its share of the plot above the steps. */
const STEP_HEIGHT = 500;
/** That of the result and its plot. */
const FIGURE_ASPECT_RATIO = 0.8;
const WARNING_LIMITS = {
  ...RELIABLE_SIGHT_LIMITS,
  maxBearingAltitudeDeg: MAX_RELIABLE_BEARING_ALTITUDE_DEG,
};

interface ObservationWorkingProps {
  observation: Observation;
  warning: SightReduction['warning'] | CompassCheck['warning'];
  result: { label: string; value: string; detail?: string };
  plot: ReactNode;
  /** The steps of the calculation. */
  children: ReactNode;
}

export function ObservationWorking({
  observation: { body, timeMs },
  warning,
  result,
  plot,
  children,
}: ObservationWorkingProps) {
  const styles = useStyles();
  const { t } = useTranslation(['sights', 'celestial']);
  const { language, getText } = useLanguage();
  const figure = (
    <>
      {warning && (
        <Notice
          tone={warning === 'belowHorizon' ? 'danger' : 'warning'}
          title={t(`warning.${warning}`, WARNING_LIMITS)}
          message={t(`warning.${warning}Hint`)}
        />
      )}
      <View style={styles.panel}>
        <View accessible style={styles.result}>
          <AppText variant="caption" color="onSlateMuted" isCentered>
            {result.label}
          </AppText>
          <AppText variant="display" color="onSlate" isCentered isCompact>
            {result.value}
          </AppText>
          {result.detail !== undefined && (
            <AppText variant="subheading" color="onSlate" isCentered>
              {result.detail}
            </AppText>
          )}
        </View>
        {plot}
      </View>
    </>
  );
  return (
    <Screen
      title={typeof body === 'string' ? t(`celestial:body.${body}`) : getText(body, 'name')}
      subtitle={t('observedAt', {
        date: formatDate(formatUtDate(timeMs), 'date', language),
        time: formatClockTime(timeMs, 0, 'seconds'),
      })}
      figure={figure}
      figureAspectRatio={FIGURE_ASPECT_RATIO}
    >
      <BlockList blockHeight={STEP_HEIGHT}>
        {children}
        <AppText variant="caption" color="muted">
          {t('roundingNote')}
        </AppText>
      </BlockList>
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: { borderRadius: RADIUS.md, backgroundColor: colors.slate },
  result: { padding: SPACING.md, paddingBottom: SPACING.xs },
}));
