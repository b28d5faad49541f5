import type { ReactNode } from 'react';
import { AppText } from '../../../components/common/AppText';
import { Notice } from '../../../components/common/Notice';
import {
  assessEvidence,
  getEvidenceKey,
  type Evidence,
} from '../../../domain/interference/evidence';
import { useTranslation } from '../../../i18n/useTranslation';
import { useEvidenceText } from './useEvidenceText';

interface InterferenceNoticeProps {
  evidence: readonly Evidence[];
  /** Further actions. */
  children?: ReactNode;
}

/** States the evidence of jamming or spoofing. Without any, it renders nothing. */
export function InterferenceNotice({ evidence, children }: InterferenceNoticeProps) {
  const { t } = useTranslation('interference');
  const describeEvidence = useEvidenceText();
  const kind = assessEvidence(evidence);
  if (!kind) return null;
  return (
    <Notice tone={kind === 'spoofing' ? 'danger' : 'warning'} title={t(`${kind}.title`)}>
      {evidence.map(item => (
        <AppText key={getEvidenceKey(item)} variant="label" weight="regular">
          {describeEvidence(item)}
        </AppText>
      ))}
      <AppText variant="label">{t(`${kind}.advice`)}</AppText>
      {children}
    </Notice>
  );
}
