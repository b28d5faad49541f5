import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radioCallCatalog } from '../../../catalog/vhf';
import { AppText, TextSpan } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { LanguageScope } from '../../../components/common/LanguageScope';
import { ListGroup } from '../../../components/common/ListGroup';
import { Notice } from '../../../components/common/Notice';
import { Section } from '../../../components/common/Section';
import { Segments } from '../../../components/common/Segments';
import type { RadioCall } from '../../../domain/vhf/radioCall';
import { useLanguage } from '../../../i18n/useLanguage';
import type { Tone } from '../../../styles/colors';
import { layout } from '../../../styles/layout';
import { SPACING } from '../../../styles/metrics';

const CALL_TONES: Record<RadioCall['id'], Tone> = {
  mayday: 'danger',
  'pan-pan': 'warning',
  securite: 'primary',
};
const BRACKETED_PART = /(\[.+?\])/;

function SpokenPhrase({ phrase }: { phrase: string }) {
  return (
    <LanguageScope language="en">
      <AppText variant="subheading" weight="bold">
        {phrase.split(BRACKETED_PART).map((part, index) =>
          BRACKETED_PART.test(part) ? (
            <TextSpan key={index} color="primary" weight="regular">
              {part}
            </TextSpan>
          ) : (
            part
          ),
        )}
      </AppText>
    </LanguageScope>
  );
}

export function RadioCallCards() {
  const { t } = useTranslation('vhf');
  const { getText } = useLanguage();
  const [callId, setCallId] = useState<RadioCall['id']>('mayday');
  const call = radioCallCatalog.getById(callId);
  const tone = CALL_TONES[callId];
  return (
    <>
      <Segments
        label={t('section.calls')}
        options={radioCallCatalog.listAll().map(({ id, name }) => ({ value: id, label: name }))}
        value={callId}
        onChange={setCallId}
      />
      <Notice tone={tone} title={getText(call, 'title')} message={getText(call, 'purpose')}>
        <AppText variant="label">{getText(call, 'procedure')}</AppText>
      </Notice>
      <Section title={t('script')}>
        <ListGroup>
          {call.steps.map((step, index) => (
            <View key={step.phrase} accessible style={[layout.row, styles.step]}>
              <Badge text={String(index + 1)} tone={tone} size={32} />
              <View style={layout.fill}>
                <SpokenPhrase phrase={step.phrase} />
                <AppText variant="caption" color="muted">
                  {getText(step, 'label')}
                </AppText>
              </View>
            </View>
          ))}
        </ListGroup>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  step: { padding: SPACING.md },
});
