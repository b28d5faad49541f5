import { useTranslation } from 'react-i18next';
import { findLatestOwnSignal, type Session } from '../../../../domain/encounters/session';
import { getAspect } from '../../../../domain/lights/aspect';
import { SignalCaption } from './SignalCaption';

const HEARD_CAPTION_DURATION_S = 120;
const OWN_CAPTION_DURATION_S = 60;
/** The ear gives only a rough direction. */
const DIRECTION_STEP_DEG = 30;

export function SignalCaptions({ session }: { session: Session }) {
  const { t } = useTranslation('simulator');
  const { heardSignal, timeS } = session.frame;
  const ownSignal = findLatestOwnSignal(session);
  const describeDirection = (bearingDeg: number) =>
    t(`heard.${getAspect(Math.round(bearingDeg / DIRECTION_STEP_DEG) * DIRECTION_STEP_DEG)}`);
  // In fog the caption stays between repetitions, so that the controls do not move.
  const isOwnSignalShown =
    ownSignal &&
    (session.setup.visibility === 'fog' || timeS - ownSignal.timeS < OWN_CAPTION_DURATION_S);
  return (
    <>
      {isOwnSignalShown && (
        <SignalCaption
          key={`own:${ownSignal.timeS}:${ownSignal.signalId}`}
          signalId={ownSignal.signalId}
          origin={t('ownWhistle')}
          tone="neutral"
        />
      )}
      {heardSignal && timeS - heardSignal.timeS <= HEARD_CAPTION_DURATION_S && (
        <SignalCaption
          key={heardSignal.timeS}
          signalId={heardSignal.signalId}
          origin={describeDirection(heardSignal.relativeBearingDeg)}
          tone="warning"
        />
      )}
    </>
  );
}
