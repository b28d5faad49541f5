import type { PreviewServices } from '../preview/createPreviewServices';

const LOW_VOLUME = 0.2;

export function AlarmControls({ alarm, watchRuntime }: PreviewServices) {
  const { restrictions } = watchRuntime.state;
  const faultSetters: Record<string, (isPresent: boolean) => void> = {
    'Low alarm volume': isPresent => (alarm.state.volume = isPresent ? LOW_VOLUME : 1),
    'Alarm sound fails to load': isPresent => (alarm.state.isSoundLoadable = !isPresent),
    'Service fails to start': isPresent => (watchRuntime.state.canStartService = !isPresent),
    'Battery optimisation': isPresent => (restrictions.batteryOptimization = isPresent),
    'Battery Saver': isPresent => (restrictions.batterySaver = isPresent),
    'Background restriction': isPresent => (restrictions.backgroundRestriction = isPresent),
    'Do Not Disturb mutes alarms': isPresent => (restrictions.doNotDisturb = isPresent),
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
      <button onClick={watchRuntime.endService}>End the service</button>
    </fieldset>
  );
}
