import { computeLegs, getTotalDistanceNm } from '../../../../domain/passages/legs';
import { useActiveSelector } from '../../../../hooks/useActiveSelector';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useUnits } from '../../../../hooks/useUnits';
import { formatPassageTitle } from '../../../../i18n/formatPassageTitle';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useTranslation } from '../../../../i18n/useTranslation';
import { selectPassageSummaries } from '../../../../store/passages/passageSelectors';
import { RouteChart } from '../../shared/RouteThumbnail';
import { LiveTile } from './LiveTile';

/** Decorates the tile while there is no passage: round Musandam. */
const IDLE_ROUTE = [
  { lat: 25.5, lon: 55.1 },
  { lat: 26.55, lon: 56.3 },
  { lat: 26.4, lon: 56.8 },
  { lat: 25.1, lon: 56.8 },
];

/** Shows the passage under way or, without one, the next to depart. */
export function PassageTile({ nowMs }: { nowMs: number }) {
  const { t } = useTranslation('tools');
  const { language } = useLanguage();
  const navigation = useAppNavigation();
  const distanceUnits = useUnits('distance');
  const summaries = useActiveSelector(selectPassageSummaries);
  const passage =
    summaries.find(summary => summary.isFollowed) ??
    summaries
      .filter(({ departAtMs, waypoints }) => departAtMs >= nowMs && waypoints.length > 1)
      .at(-1);
  const waypoints = passage?.waypoints;
  const distanceNm = getTotalDistanceNm(computeLegs(waypoints ?? []));

  return (
    <LiveTile
      title={t('tool.PassageList')}
      reading={
        passage && {
          ...distanceUnits.formatCompactParts(distanceNm, 0),
          detail: passage.isFollowed ? t('underWayTotal') : formatPassageTitle(passage, language),
        }
      }
      purpose={t('purpose.PassageList')}
      renderChart={size => (
        <RouteChart
          positions={waypoints?.length ? waypoints : IDLE_ROUTE}
          isDashed={!waypoints?.length}
          {...size}
        />
      )}
      onPress={() => navigation.navigate('PassageList')}
    />
  );
}
