import { useMemo } from 'react';
import { View } from 'react-native';
import { portCatalog } from '../../../../../catalog/ports';
import { AppText } from '../../../../../components/common/AppText';
import { Card } from '../../../../../components/common/Card';
import { Pill } from '../../../../../components/common/Pill';
import { Section } from '../../../../../components/common/Section';
import { listPortCalls, predictPortTide } from '../../../../../domain/passages/portCalls';
import { computeEtaMs, type ScheduledLeg } from '../../../../../domain/passages/schedule';
import { isModelEstimate, type Port } from '../../../../../domain/tides/port';
import {
  formatUtcOffset,
  getZoneOffsetMinutes,
  getZoneWallClock,
} from '../../../../../domain/timeZones';
import { useUnits } from '../../../../../hooks/useUnits';
import { formatDate } from '../../../../../i18n/formatDate';
import { useLanguage } from '../../../../../i18n/useLanguage';
import { useTranslation } from '../../../../../i18n/useTranslation';
import { layout } from '../../../../../styles/layout';

const HEIGHT_FRACTION_DIGIT_COUNT = 2;

function PortTideCard({ port, timeMs }: { port: Port; timeMs: number }) {
  const { t } = useTranslation(['passages', 'tides', 'ports']);
  const { language, getText } = useLanguage();
  const { formatText } = useUnits('depth');
  const tide = useMemo(() => predictPortTide(port, timeMs), [port, timeMs]);
  const formatHeight = (heightM: number) => formatText(heightM, HEIGHT_FRACTION_DIGIT_COUNT);
  const formatPortTime = (valueMs: number) =>
    formatDate(getZoneWallClock(valueMs, port.timeZone), 'dateTime', language);
  const offset = formatUtcOffset(getZoneOffsetMinutes(timeMs, port.timeZone));

  return (
    <Card style={layout.tightColumn}>
      <View>
        <AppText variant="subheading">{getText(port, 'name')}</AppText>
        <AppText variant="caption" color="muted">
          {t('tide.time', { time: formatPortTime(timeMs), offset })}
        </AppText>
      </View>
      {tide ? (
        <>
          <View style={layout.wrappedRow}>
            <AppText variant="heading">{formatHeight(tide.heightM)}</AppText>
            <Pill
              icon={tide.isRising ? 'arrow-up' : 'arrow-down'}
              label={t(tide.isRising ? 'tides:rising' : 'tides:falling')}
            />
            {isModelEstimate(port) && <Pill tone="warning" label={t('ports:modelEstimate')} />}
          </View>
          <View>
            {tide.nextExtremes.map(extreme => (
              <AppText key={extreme.timeMs} variant="label" weight="regular">
                {[
                  t(`tides:kind.${extreme.kind}`),
                  formatPortTime(extreme.timeMs),
                  formatHeight(extreme.heightM),
                ].join(' · ')}
              </AppText>
            ))}
            <AppText variant="caption" color="muted">
              {t('tide.datum', {
                reference: t(
                  port.isDatumComputed ? 'tides:aboveComputedDatum' : 'tides:aboveDatum',
                  { datum: port.datum },
                ),
              })}
            </AppText>
          </View>
        </>
      ) : (
        <AppText color="muted">{t('tide.unavailable')}</AppText>
      )}
    </Card>
  );
}

export function PortTides({
  departAtMs,
  legs,
}: {
  departAtMs: number;
  legs: readonly ScheduledLeg[];
}) {
  const { t } = useTranslation('passages');
  const calls = useMemo(() => listPortCalls(portCatalog.listAll(), legs), [legs]);
  return (
    <Section title={t('tides')}>
      {calls.length === 0 && (
        <AppText variant="label" weight="regular" color="muted">
          {t('tide.noPorts')}
        </AppText>
      )}
      {calls.map(({ port, waypointIndex }) => (
        <PortTideCard
          key={waypointIndex}
          port={port}
          timeMs={computeEtaMs(departAtMs, legs[waypointIndex - 1])}
        />
      ))}
    </Section>
  );
}
