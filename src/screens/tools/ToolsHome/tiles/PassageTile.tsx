import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { computeLegs, getTotalDistanceNm } from '../../../../domain/passages/legs';
import { useActiveSelector } from '../../../../hooks/useActiveSelector';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useUnits } from '../../../../hooks/useUnits';
import { formatPassageTitle } from '../../../../i18n/formatPassageTitle';
import { useLanguage } from '../../../../i18n/useLanguage';
import { selectPassageSummaries } from '../../../../store/passages/passageSelectors';
import { RouteThumbnail } from '../../shared/RouteThumbnail';
import { LiveTile, TILE_PICTURE_SIZE } from './LiveTile';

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
  const distanceNm = useMemo(() => getTotalDistanceNm(computeLegs(waypoints ?? [])), [waypoints]);

  return (
    <LiveTile
      title={t('tool.PassageList')}
      reading={
        passage && {
          value: distanceUnits.formatText(distanceNm, 0),
          detail: [formatPassageTitle(passage, language), passage.isFollowed && t('underWayTotal')]
            .filter(Boolean)
            .join(' · '),
        }
      }
      purpose={t('purpose.PassageList')}
      picture={<RouteThumbnail waypoints={waypoints ?? []} size={TILE_PICTURE_SIZE} />}
      onPress={() => navigation.navigate('PassageList')}
    />
  );
}
