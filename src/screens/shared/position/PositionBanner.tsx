import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { Touchable } from '../../../components/common/Touchable';
import { computeDistanceNm } from '../../../domain/geodesy/greatCircle';
import { assessEvidence } from '../../../domain/interference/evidence';
import type { ResolvedPosition } from '../../../domain/location/positionChoice';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../domain/time';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useUnits } from '../../../hooks/useUnits';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';
import { useAgeText } from './useAgeText';

/** A shorter gap is the receiver restarting between two screens. */
const MIN_LOSS_MS = 10 * SECOND_MS;
/** An older fix is from an earlier use of the app, and its absence is not a loss. */
const MAX_LOSS_MS = 6 * HOUR_MS;
const RECKONING_ERROR_DURATION_MS = 5 * MINUTE_MS;

/** A selector that returns null while there is nothing to warn of, so that a fix renders nothing. */
export function selectDoubtfulPosition(position: ResolvedPosition): ResolvedPosition | null {
  const { source, fix, reckoning, evidence } = position;
  const isSound = fix && !fix.isSuspect && !reckoning && evidence.length === 0;
  return source === 'manual' || (isSound && !findRecentReckoningError(position)) ? null : position;
}

function findRecentReckoningError({ fix, reckoningError }: ResolvedPosition) {
  const ageMs = fix && reckoningError ? fix.timeMs - reckoningError.timeMs : Infinity;
  return ageMs <= RECKONING_ERROR_DURATION_MS ? reckoningError : null;
}

function useBannerText(resolvedPosition: ResolvedPosition): string | null {
  const { source, fix, receiverFix, lastGoodFix, reckoning } = resolvedPosition;
  const { t } = useTranslation('ownPosition');
  const { formatText } = useUnits('distance');
  const isAgeShown = source === 'gps' && (reckoning !== null || (!fix && lastGoodFix !== null));
  const { nowMs, formatAge } = useAgeText(isAgeShown);
  const interference = assessEvidence(resolvedPosition.evidence);
  if (source === 'manual') return null;

  if (reckoning && fix && receiverFix && !receiverFix.isSuspect) {
    return t('banner.overridden', { distance: formatText(computeDistanceNm(fix, receiverFix), 1) });
  }
  if (reckoning) {
    return t(`banner.reckoning.${reckoning.fix.origin}`, { age: formatAge(reckoning.fix.timeMs) });
  }
  if (fix?.isSuspect) return t('banner.suspect');
  const lossMs = !fix && lastGoodFix ? nowMs - lastGoodFix.timeMs : 0;
  if (lossMs >= MIN_LOSS_MS && lossMs <= MAX_LOSS_MS) {
    const age = formatAge(nowMs - lossMs);
    return t(interference === 'jamming' ? 'banner.jammed' : 'banner.lost', { age });
  }
  if (interference) return t(`banner.${interference}`);
  const error = findRecentReckoningError(resolvedPosition);
  return error && t('banner.returned', { distance: formatText(error.distanceNm, 2) });
}

/** The warning that a position is reckoned, lost or in doubt. With a sound fix it renders nothing. */
export function PositionBanner(resolvedPosition: ResolvedPosition) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const text = useBannerText(resolvedPosition);
  if (text === null) return null;
  return (
    <Touchable
      aria-label={text}
      onPress={() => navigation.navigate('OwnPosition')}
      style={[layout.tightRow, styles.banner]}
    >
      <Icon name="crosshairs-question" size={22} color="onCaution" />
      <AppText variant="label" color="onCaution" isCompact style={layout.fill}>
        {text}
      </AppText>
      <Icon name="chevron-right" size={22} color="onCaution" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
    backgroundColor: colors.caution,
  },
}));
