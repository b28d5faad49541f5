import { StyleSheet, View } from 'react-native';
import { AppText, TextSpan } from '../../../../../components/common/AppText';
import { Icon } from '../../../../../components/common/Icon';
import { LanguageScope } from '../../../../../components/common/LanguageScope';
import { Touchable } from '../../../../../components/common/Touchable';
import { useIsTextLarge } from '../../../../../components/common/useTextScale';
import type { StoredSight } from '../../../../../domain/celestial/fix/sightLog';
import type { SightPlan, SkyBody } from '../../../../../domain/celestial/planning/planSights';
import type { Star } from '../../../../../domain/celestial/star';
import { formatClockTime, type ClockZone } from '../../../../../domain/clockZone';
import { formatBearing, formatDecimal } from '../../../../../domain/text/formatNumbers';
import { useAppNavigation } from '../../../../../hooks/useAppNavigation';
import { useAppDispatch } from '../../../../../hooks/useStore';
import { useLanguage } from '../../../../../i18n/useLanguage';
import { useTranslation } from '../../../../../i18n/useTranslation';
import { updateDraft } from '../../../../../store/drafts/draftsSlice';
import { layout } from '../../../../../styles/layout';
import { RADIUS, SPACING } from '../../../../../styles/metrics';
import { SKY_COLORS } from '../../../../../styles/skyColors';
import { useTheme } from '../../../../../styles/theme';
import { getSightDraftIds } from '../../shared/sightDrafts';
import { useBodyName } from '../../shared/useBodyName';
import { useBodyColor } from '../useBodyColor';

interface StarTileProps {
  star: SkyBody<Star>;
  color: string;
  isTaken: boolean;
  isStacked: boolean;
}

/** Opens the sight form with this star chosen. */
function StarTile({ star, color, isTaken, isStacked }: StarTileProps) {
  const { t } = useTranslation('starFix');
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const theme = useTheme();
  const { isRtl } = useLanguage();
  const colorStyle = {
    backgroundColor: SKY_COLORS[theme.name].night,
    borderColor: theme.colors.border,
  };
  const name = useBodyName()(star.body);
  const altitude = `${formatDecimal(star.altitudeDeg, 0)}°`;
  const azimuth = formatBearing(star.azimuthDeg);
  const label = t('bestStar', { name, altitude, azimuth });

  function startSight() {
    dispatch(
      updateDraft({ draftId: getSightDraftIds().observation, texts: { bodyId: star.body.id } }),
    );
    navigation.navigate('SightForm');
  }

  return (
    <Touchable
      aria-label={isTaken ? `${label}. ${t('taken')}` : label}
      onPress={startSight}
      style={[styles.tile, !isStacked && styles.columnTile, colorStyle]}
    >
      <AppText variant="label" style={{ color }}>
        {name}
      </AppText>
      {isTaken && (
        <View style={styles.cornerBadge}>
          <Icon name="check-circle" size={18} />
        </View>
      )}
      <LanguageScope language="en" style={[styles.angles, isRtl && styles.rightAligned]}>
        {Object.entries({ Alt: altitude, Zn: azimuth }).map(([symbol, angle]) => (
          <AppText key={symbol} variant="micro" color="muted">
            {`${symbol} `}
            <TextSpan color="text" weight="bold">
              {angle}
            </TextSpan>
          </AppText>
        ))}
      </LanguageScope>
    </Touchable>
  );
}

interface BestStarsProps {
  plan: SightPlan;
  sights: readonly StoredSight[];
  zone: ClockZone;
  coloredBodyIds: readonly string[];
}

export function BestStars({ plan, sights, zone, coloredBodyIds }: BestStarsProps) {
  const { t } = useTranslation('starFix');
  const getBodyColor = useBodyColor(coloredBodyIds);
  const isStacked = useIsTextLarge();
  const { twilight, bestStars, timeMs } = plan;
  if (!twilight || bestStars.length === 0) return null;
  const takenBodyIds = sights
    .filter(sight => sight.timeMs >= twilight.startMs)
    .map(({ bodyId }) => bodyId);

  return (
    <View style={layout.tightColumn}>
      <View style={styles.heading}>
        <AppText role="heading" variant="label">
          {t('bestThree', { time: formatClockTime(timeMs, zone) })}
        </AppText>
        <AppText variant="micro" color="muted">
          {t('bestThreeHint')}
        </AppText>
      </View>
      <View style={isStacked ? layout.tightColumn : styles.tiles}>
        {bestStars.map(star => (
          <StarTile
            key={star.body.id}
            star={star}
            color={getBodyColor(star.body)}
            isTaken={takenBodyIds.includes(star.body.id)}
            isStacked={isStacked}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  angles: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  rightAligned: { justifyContent: 'flex-end' },
  cornerBadge: { position: 'absolute', top: -SPACING.xs, end: -SPACING.xs },
  tiles: { flexDirection: 'row', gap: SPACING.sm },
  columnTile: { flex: 1 },
  tile: {
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    borderWidth: StyleSheet.hairlineWidth,
    padding: SPACING.sm,
    borderRadius: RADIUS.md,
  },
});
