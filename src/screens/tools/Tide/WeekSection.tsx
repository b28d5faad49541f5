import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { ListGroup } from '../../../components/common/ListGroup';
import { Pill } from '../../../components/common/Pill';
import { Section } from '../../../components/common/Section';
import { Touchable } from '../../../components/common/Touchable';
import type { Port } from '../../../domain/tides/port';
import type { TideDay } from '../../../domain/tides/tideDay';
import { formatDate } from '../../../i18n/formatDate';
import { useLanguage } from '../../../i18n/useLanguage';
import { layout } from '../../../styles/layout';
import { SPACING } from '../../../styles/metrics';
import { useTideFormats } from './useTideFormats';

interface WeekSectionProps {
  port: Port;
  days: readonly TideDay[];
  onSelect(date: string): void;
}

function DayRow({ port, day, onSelect }: Omit<WeekSectionProps, 'days'> & { day: TideDay }) {
  const { t } = useTranslation('tides');
  const { language } = useLanguage();
  const { formatHeight, formatTime, formatDayOffsets, describeExtreme } = useTideFormats(port);
  const { stage } = day.cycle;
  const dateText = formatDate(day.date, 'weekdayDate', language);
  return (
    <Touchable
      aria-label={[dateText, t(`stage.${stage}`), ...day.extremes.map(describeExtreme)].join('. ')}
      onPress={() => onSelect(day.date)}
      style={styles.day}
    >
      <View style={layout.tightRow}>
        <View style={[layout.fill, layout.wrappedRow]}>
          <AppText variant="subheading" isCompact>
            {dateText}
          </AppText>
          {(stage === 'springs' || stage === 'neaps') && <Pill label={t(`stage.${stage}`)} />}
        </View>
        <AppText variant="micro" color="muted" isCompact>
          {formatDayOffsets(day)}
        </AppText>
      </View>
      <View style={styles.extremes}>
        {day.extremes.map(({ kind, timeMs, heightM }) => (
          <View key={kind + timeMs} style={styles.extreme}>
            <Icon
              name={kind === 'high' ? 'arrow-collapse-up' : 'arrow-collapse-down'}
              size={14}
              color={kind === 'high' ? 'primary' : 'muted'}
            />
            <View style={layout.shrink}>
              <AppText variant="label" isCompact>
                {formatTime(timeMs)}
              </AppText>
              <AppText variant="micro" color="muted" isCompact>
                {formatHeight(heightM)}
              </AppText>
            </View>
          </View>
        ))}
      </View>
    </Touchable>
  );
}

export function WeekSection({ port, days, onSelect }: WeekSectionProps) {
  const { t } = useTranslation('tides');
  return (
    <Section
      title={t('week')}
      accessory={
        <AppText variant="caption" color="muted" isCompact>
          {t('heightsAboveDatum', { datum: port.datum })}
        </AppText>
      }
    >
      <ListGroup>
        {days.map(day => (
          <DayRow key={day.date} port={port} day={day} onSelect={onSelect} />
        ))}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  day: { gap: SPACING.xs, padding: SPACING.md },
  extremes: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  extreme: { width: '25%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
