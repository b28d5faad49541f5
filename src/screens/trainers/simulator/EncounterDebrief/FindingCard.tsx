import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { Icon } from '../../../../components/common/Icon';
import { Touchable } from '../../../../components/common/Touchable';
import { useTextScale } from '../../../../components/common/useTextScale';
import { usePane } from '../../../../components/frame/pane';
import type { Finding } from '../../../../domain/encounters/grading/finding';
import type { Debrief } from '../../../../domain/encounters/grading/gradeRun';
import { parseCitation } from '../../../../domain/rules/citations';
import { localizeCitation } from '../../../../domain/rules/localizeCitation';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useTranslation } from '../../../../i18n/useTranslation';
import { TONE_COLORS } from '../../../../styles/colors';
import { layout } from '../../../../styles/layout';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../../styles/metrics';
import { useTheme } from '../../../../styles/theme';
import { formatRangeNm } from '../shared/formatReadings';
import { VERDICT_STYLES } from './verdictStyles';

/** In a narrower sheet, the citation is below the text. */
const MIN_ROW_WIDTH = 335;

interface FindingCardProps {
  finding: Finding;
  debrief: Debrief;
  onShowMoment(timeS: number): void;
}

/** A finding moves the replay to its moment, and its citation opens the Rule. */
export function FindingCard({
  finding,
  debrief: { targetReports },
  onShowMoment,
}: FindingCardProps) {
  const { t } = useTranslation('debrief');
  const { colors } = useTheme();
  const { language } = useLanguage();
  const navigation = useAppNavigation();
  const isStacked = usePane().width < MIN_ROW_WIDTH * useTextScale();
  const { kind, criterion, verdict, citation, rangeNm = 0, timeS = 0 } = finding;
  const { icon, tone } = VERDICT_STYLES[verdict];
  const paragraph = parseCitation(citation);
  const title = `${t(`criterion.${criterion}`)}: ${t(`verdict.${verdict}`)}`;
  const targetNumber = targetReports.findIndex(report => report.findings.includes(finding)) + 1;
  const backgroundColor = colors[verdict === 'pass' ? 'card' : TONE_COLORS[tone].background];

  return (
    <View style={[styles.card, !isStacked && layout.tightRow, { backgroundColor }]}>
      <Touchable
        onPress={() => onShowMoment(timeS)}
        style={[layout.row, styles.body, isStacked ? styles.stackedBody : layout.fill]}
      >
        <Icon name={icon} size={30} color={tone} />
        <View style={layout.fill}>
          <AppText variant="label">
            {targetNumber > 0 && targetReports.length > 1
              ? t('targetFinding', { number: targetNumber, title })
              : title}
          </AppText>
          <AppText variant="caption" color="muted">
            {t(`finding.${kind}`, { range: formatRangeNm(rangeNm) })}
          </AppText>
        </View>
      </Touchable>
      {paragraph && (
        <Touchable
          role="link"
          onPress={() => navigation.push('RuleDetail', paragraph)}
          style={styles.link}
        >
          <AppText variant="caption" weight="semibold" color="primary">
            {localizeCitation(citation, language)}
          </AppText>
          <Icon name="chevron-right" size={18} color="primary" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    // The cards are closer together than the sheet's other children.
    marginBottom: SPACING.sm - SPACING.md,
    paddingStart: SPACING.md,
    paddingEnd: SPACING.xs,
    borderRadius: RADIUS.md,
  },
  body: { paddingVertical: SPACING.sm },
  stackedBody: { paddingEnd: SPACING.sm, paddingBottom: 0 },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    minHeight: MIN_TOUCH_SIZE,
  },
});
