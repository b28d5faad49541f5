import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../../../components/common/AppText';
import { Notice } from '../../../../../components/common/Notice';
import { ScreenList } from '../../../../../components/common/ScreenList';
import { Section } from '../../../../../components/common/Section';
import { getItemAt } from '../../../../../domain/arrays';
import type { WeatherStatus } from '../../../../../domain/passages/assessWeather';
import { HARBOUR_RADIUS_NM } from '../../../../../domain/passages/landCrossing';
import { getTotalDistanceNm } from '../../../../../domain/passages/legs';
import type { PassagePlan } from '../../../../../domain/passages/passage';
import { useUnits } from '../../../../../hooks/useUnits';
import { layout } from '../../../../../styles/layout';
import { AttributionLink } from '../../../../shared/feeds/AttributionLink';
import { DataAgeLabel } from '../../../../shared/feeds/DataAgeLabel';
import { FeedStatus } from '../../../../shared/feeds/FeedStatus';
import { GridSpacingLabel } from '../../../../shared/feeds/GridSpacingLabel';
import { usePassageFormats } from '../../shared/usePassageFormats';
import { useRouteLegs } from '../../shared/useRouteLegs';
import { DepartureAdvice } from './DepartureAdvice';
import { LegRow } from './LegRow';
import { MapPreview } from './MapPreview';
import { PassageTotals } from './PassageTotals';
import { PortTides } from './PortTides';
import { usePassageWeather } from './usePassageWeather';

interface LegReportProps {
  passageId: string;
  plan: PassagePlan;
  onChangeDeparture(departAtMs: number): void;
  onOpenMap(statuses: readonly WeatherStatus[]): void;
  /** Shown at the end. */
  children: ReactNode;
}

export function LegReport({
  passageId,
  plan,
  onChangeDeparture,
  onOpenMap,
  children,
}: LegReportProps) {
  const { t } = useTranslation('passages');
  const { formatDistance, formatOffset } = usePassageFormats();
  const speed = useUnits('speed').formatText(plan.speedKn, 1);
  const legs = useRouteLegs(plan.waypoints);
  const { feed, forecasts, assessments, statuses } = usePassageWeather(passageId, plan, legs);
  const landLegCount = legs.filter(leg => leg.crossesLand).length;

  const header = (
    <View style={layout.column}>
      <MapPreview
        waypoints={plan.waypoints}
        legs={legs}
        statuses={statuses}
        onPress={() => onOpenMap(statuses)}
      />
      <PassageTotals plan={plan} distanceNm={getTotalDistanceNm(legs)} statuses={statuses} />
      {landLegCount > 0 && (
        <Notice
          tone="danger"
          icon="terrain"
          title={t('land.title', { count: landLegCount })}
          message={t('land.message')}
        />
      )}
      <FeedStatus feed={feed} subject="weather" isInline />
      {feed.data && (
        <DepartureAdvice
          plan={plan}
          legs={legs}
          forecasts={forecasts}
          onChange={onChangeDeparture}
        />
      )}
      <Section
        title={t('legs', { speed })}
        accessory={
          <AppText variant="caption" color="muted" isCompact>
            {t('timesIn', { offset: formatOffset(plan.departAtMs) })}
          </AppText>
        }
      >
        {feed.data && <DataAgeLabel data={feed.data} />}
        {feed.data && <GridSpacingLabel spacingDeg={feed.data.gridSpacingDeg} />}
      </Section>
    </View>
  );
  const footer = (
    <View style={layout.column}>
      {feed.data && <AttributionLink attribution={feed.data.attribution} />}
      <PortTides plan={plan} legs={legs} />
      <AppText variant="caption" color="muted">
        {t('method', { distance: formatDistance(HARBOUR_RADIUS_NM) })}
      </AppText>
      {children}
    </View>
  );

  return (
    <ScreenList
      data={legs}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      renderItem={({ item: leg, index }) => (
        <LegRow plan={plan} leg={leg} index={index} assessment={getItemAt(assessments, index)} />
      )}
    />
  );
}
