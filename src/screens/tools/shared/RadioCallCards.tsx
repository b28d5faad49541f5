import { useState } from 'react';
import { radioCallCatalog } from '../../../catalog/vhf';
import { AppText } from '../../../components/common/AppText';
import { Notice } from '../../../components/common/Notice';
import { Segments } from '../../../components/common/Segments';
import type { RadioCall } from '../../../domain/vhf/radioCall';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { CALL_TONES, RadioCallScript } from './RadioCallScript';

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
      <RadioCallScript call={call} />
    </>
  );
}
