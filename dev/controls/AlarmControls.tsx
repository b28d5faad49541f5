import type { PreviewServices } from '../preview/createPreviewServices';

const LOW_VOLUME = 0.2;

export function AlarmControls({ alarm, notifications }: PreviewServices) {
  const faultSetters: Record<string, (isPresent: boolean) => void> = {
    'Low alarm volume': isPresent => (alarm.state.volume = isPresent ? LOW_VOLUME : 1),
    'Alarm sound fails to load': isPresent => (alarm.state.isSoundLoadable = !isPresent),
    'Service fails to start': isPresent => (notifications.state.canStartService = !isPresent),
    'Battery optimisation': isPresent => (notifications.state.isBatteryOptimized = isPresent),
  };
  return (
    <fieldset>
      <legend>Anchor alarm</legend>
      {Object.entries(faultSetters).map(([label, setFault]) => (
        <label key={label}>
          <input type="checkbox" onChange={event => setFault(event.target.checked)} />
          {label}
        </label>
      ))}
    </fieldset>
  );
}
