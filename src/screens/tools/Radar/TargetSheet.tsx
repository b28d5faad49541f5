import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { FigureRow } from '../../../components/common/FigureRow';
import { ListGroup } from '../../../components/common/ListGroup';
import { ListRow } from '../../../components/common/ListRow';
import { ReadingRow } from '../../../components/common/ReadingRow';
import { Section } from '../../../components/common/Section';
import { SwitchRow } from '../../../components/common/SwitchRow';
import { BottomSheet } from '../../../components/modals/BottomSheet';
import { MAX_MARKED_ECHO_RANGE_NM } from '../../../domain/radar/findOwnEcho';
import type { TrackedTarget } from '../../../domain/radar/target';
import { formatBearing } from '../../../domain/text/formatNumbers';
import { useOpenStudyItem } from '../../../hooks/useOpenStudyItem';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { formatTimeSpan } from '../../../i18n/formatTimeSpan';
import { useLanguage } from '../../../i18n/useLanguage';
import { updatePreferences } from '../../../store/preferences/preferencesSlice';
import { RiskPills } from './RiskPills';
import { useTargetFormats } from './useTargetFormats';

/** The same for every target: a report gives neither the visibility nor the kinds of vessel. */
const RULE_NUMBERS = [13, 14, 15, 18, 19] as const;

function TargetReadings({ target }: { target: TrackedTarget }) {
  const { t } = useTranslation('radar');
  const { listMotionFigures, listPositionFigures, listApproachFigures } = useTargetFormats();
  const dispatch = useAppDispatch();
  const { mmsi, sogKn, cogDeg, headingDeg } = target.report;
  const isMarked = useAppSelector(state => state.preferences.shipProfile.mmsi === mmsi);
  const { language } = useLanguage();
  return (
    <>
      <RiskPills target={target} />
      <FigureRow
        surface="slate"
        figures={[...listPositionFigures(target), ...listApproachFigures(target)]}
      />
      {target.risk === 'unknown' && (
        <AppText variant="caption" color="muted">
          {t(target.velocityKn ? 'ownMotionUnknown' : 'targetMotionUnknown')}
        </AppText>
      )}
      <ListGroup>
        <FigureRow
          figures={[
            ...listMotionFigures(sogKn, cogDeg),
            { label: t('heading'), value: formatBearing(headingDeg) },
          ]}
        />
        <ReadingRow label={t('mmsi')} value={mmsi} />
        <ReadingRow
          label={t('reportAge')}
          value={formatTimeSpan(target.ageMs, language, { smallestUnit: 'second' })}
        />
        {(isMarked || target.rangeNm <= MAX_MARKED_ECHO_RANGE_NM) && (
          <SwitchRow
            title={t('markOwnShip')}
            subtitle={t('markOwnShipHint')}
            isOn={isMarked}
            onChange={isOn =>
              dispatch(updatePreferences({ shipProfile: { mmsi: isOn ? mmsi : null } }))
            }
          />
        )}
      </ListGroup>
    </>
  );
}

function RuleLinks({ onOpen }: { onOpen(): void }) {
  const { t } = useTranslation('radar');
  const openStudyItem = useOpenStudyItem();
  return (
    <Section title={t('rulesTitle')}>
      <AppText variant="caption" color="muted">
        {t('rulesNote')}
      </AppText>
      <ListGroup>
        {RULE_NUMBERS.map(ruleNumber => (
          <ListRow
            key={ruleNumber}
            leading={<Badge text={String(ruleNumber)} />}
            title={t(`condition.${ruleNumber}`)}
            subtitle={t(`rule.${ruleNumber}`)}
            onPress={() => {
              onOpen();
              openStudyItem({ type: 'rule', id: `rule-${ruleNumber}` });
            }}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

interface TargetSheetProps {
  /** Undefined once the target has expired. */
  target: TrackedTarget | undefined;
  isVisible: boolean;
  onClose(): void;
}

export function TargetSheet({ target, isVisible, onClose }: TargetSheetProps) {
  const { t } = useTranslation('radar');
  const { getName } = useTargetFormats();
  return (
    <BottomSheet
      isVisible={isVisible}
      title={target ? getName(target) : t('lost.title')}
      onClose={onClose}
    >
      {target ? <TargetReadings target={target} /> : <AppText>{t('lost.message')}</AppText>}
      {target && target.risk !== 'ownShip' && <RuleLinks onOpen={onClose} />}
    </BottomSheet>
  );
}
