import { StyleSheet, View } from 'react-native';
import { AppText, TextSpan } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { LanguageScope } from '../../../components/common/LanguageScope';
import { ListGroup } from '../../../components/common/ListGroup';
import { Section } from '../../../components/common/Section';
import { MINUTE_MS } from '../../../domain/time';
import { buildPhraseValues, fillPhrase, type PhrasePart } from '../../../domain/vhf/fillPhrase';
import type { RadioCall } from '../../../domain/vhf/radioCall';
import { useNowMs } from '../../../hooks/useNowMs';
import { useOwnPositionSelector } from '../../../hooks/usePosition';
import { useAppSelector } from '../../../hooks/useStore';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import type { Tone } from '../../../styles/colors';
import { layout } from '../../../styles/layout';
import { SPACING } from '../../../styles/metrics';
import { OwnSourcePill } from '../../shared/position/PositionSourcePill';
import { ShipProfileRow } from '../../shared/ship/ShipProfileRow';

export const CALL_TONES: Record<RadioCall['id'], Tone> = {
  mayday: 'danger',
  'pan-pan': 'warning',
  securite: 'primary',
};

function SpokenPhrase({ parts }: { parts: PhrasePart[] }) {
  const { isRtl } = useLanguage();
  return (
    <LanguageScope language="en">
      <AppText variant="subheading" weight="bold" style={isRtl && { textAlign: 'right' }}>
        {parts.map(({ text, kind }, index) =>
          kind === 'fixed' ? (
            text
          ) : (
            <TextSpan key={index} color="primary" weight={kind === 'filled' ? 'bold' : 'regular'}>
              {text}
            </TextSpan>
          ),
        )}
      </AppText>
    </LanguageScope>
  );
}

/** The words of `call`, filled in from the ship profile, the position and a man-overboard mark. */
export function RadioCallScript({ call }: { call: RadioCall }) {
  const { t } = useTranslation('vhf');
  const { getText } = useLanguage();
  const profile = useAppSelector(state => state.preferences.shipProfile);
  const incident = useAppSelector(state =>
    call.id === 'mayday' ? state.manOverboard.incident : null,
  );
  const nowMs = useNowMs(MINUTE_MS);
  const values = useOwnPositionSelector(ownPosition =>
    buildPhraseValues(profile, ownPosition, incident, nowMs),
  );
  return (
    <Section title={t('script')} accessory={<OwnSourcePill source="gps" />}>
      <ListGroup>
        {call.steps.map((step, index) => (
          <View key={step.phrase} accessible style={[layout.row, styles.step]}>
            <Badge text={String(index + 1)} tone={CALL_TONES[call.id]} size={32} />
            <View style={layout.fill}>
              <SpokenPhrase parts={fillPhrase(step.phrase, values)} />
              <AppText variant="caption" color="muted">
                {getText(step, 'label')}
              </AppText>
            </View>
          </View>
        ))}
      </ListGroup>
      <ListGroup>
        <ShipProfileRow />
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  step: { padding: SPACING.md },
});
