import { useState, type ReactNode } from 'react';
import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { Notice } from '../../../components/common/Notice';
import type { LocationStatus } from '../../../domain/location/locationStatus';
import { useServices } from '../../../hooks/useServices';
import { useTranslation } from '../../../i18n/useTranslation';
import { LocationPrompt } from './LocationPrompt';

const APPEARANCES = {
  undetermined: { icon: 'crosshairs-gps', tone: 'primary' },
  denied: { icon: 'map-marker-off', tone: 'warning' },
  blocked: { icon: 'lock', tone: 'warning' },
  approximate: { icon: 'map-marker-radius', tone: 'warning' },
  off: { icon: 'crosshairs-off', tone: 'warning' },
  searching: { icon: 'satellite-variant', tone: 'primary' },
} as const;

interface LocationNoticeProps {
  status: LocationStatus;
  /** Fills a screen that has nothing else to show. */
  isFullPage?: boolean;
  /** Further actions. */
  children?: ReactNode;
}

/** Says why there is no fix and offers the remedy. It renders nothing while there is a fix. */
export function LocationNotice({ status, isFullPage, children }: LocationNoticeProps) {
  const { t } = useTranslation('location');
  const { locationTracker } = useServices();
  const [isPromptVisible, setIsPromptVisible] = useState(false);
  if (status === 'checking' || status === 'tracking') return null;

  function requestPermission() {
    setIsPromptVisible(false);
    void locationTracker.requestPermission();
  }

  function resolveStatus() {
    if (status === 'undetermined') setIsPromptVisible(true);
    else if (status === 'denied') requestPermission();
    else void locationTracker.openSettings();
  }

  const Container = isFullPage ? EmptyState : Notice;
  return (
    <Container
      {...APPEARANCES[status]}
      title={t(`${status}.title`)}
      message={t(`${status}.message`)}
    >
      {status !== 'searching' && <Button label={t(`${status}.action`)} onPress={resolveStatus} />}
      {children}
      <LocationPrompt
        isVisible={isPromptVisible}
        onConfirm={requestPermission}
        onCancel={() => setIsPromptVisible(false)}
      />
    </Container>
  );
}
