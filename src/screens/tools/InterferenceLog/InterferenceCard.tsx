import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { Card } from '../../../components/common/Card';
import { formatPosition } from '../../../domain/geodesy/formatPosition';
import { getInterferenceKind } from '../../../domain/interference/evidence';
import {
  getMeasuredEndMs,
  type InterferenceEntry,
} from '../../../domain/interference/interferenceLog';
import { formatDate } from '../../../i18n/formatDate';
import { formatTimeSpan } from '../../../i18n/formatTimeSpan';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { useEvidenceText } from '../../shared/position/useEvidenceText';

const KIND_APPEARANCES = {
  jamming: { icon: 'signal-off', tone: 'warning' },
  spoofing: { icon: 'map-marker-alert', tone: 'danger' },
} as const;

export function InterferenceCard(entry: InterferenceEntry) {
  const { evidence, startMs, position } = entry;
  const { t } = useTranslation('interference');
  const { language } = useLanguage();
  const describeEvidence = useEvidenceText();
  const kind = getInterferenceKind(evidence);
  const endMs = getMeasuredEndMs(entry);
  const timeTexts = [
    formatDate(startMs, 'dateTime', language),
    entry.endMs === null && t('log.ongoing'),
    endMs !== null && formatTimeSpan(endMs - startMs, language, { smallestUnit: 'second' }),
  ];
  return (
    <Card accessible style={layout.tightColumn}>
      <View style={layout.row}>
        <Badge {...KIND_APPEARANCES[kind]} />
        <View style={layout.fill}>
          <AppText variant="subheading">{t(`${kind}.title`)}</AppText>
          <AppText variant="caption" color="muted">
            {timeTexts.filter(Boolean).join(' · ')}
          </AppText>
        </View>
      </View>
      <AppText variant="label" weight="regular">
        {describeEvidence(evidence)}
      </AppText>
      {position && (
        <AppText variant="caption" color="muted">
          {t('log.position', { position: formatPosition(position) })}
        </AppText>
      )}
    </Card>
  );
}
