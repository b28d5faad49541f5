import { formatPosition } from '../../src/domain/geodesy/formatPosition';
import { parsePosition } from '../../src/domain/geodesy/parsePosition';
import { NAUTICAL_MILE_M } from '../../src/domain/units/convertUnits';
import type { LocationPermission } from '../../src/services/location/LocationProvider';
import type { PreviewServices } from '../preview/createPreviewServices';

const NOMINAL_ACCURACY_M = 5;
const WEAK_ACCURACY_M = 120;
const DRAG_DISTANCE_M = 80;
const JUMP_DISTANCE_NM = 30;
/** Away from the coast at the initial position. */
const SEAWARD_BEARING_DEG = 315;

const PERMISSION_LABELS: Record<LocationPermission, string> = {
  granted: 'Precise',
  approximate: 'Approximate only',
  denied: 'Not granted',
  blocked: 'Blocked',
};

function PermissionSelect(props: { label: string; onChange(value: LocationPermission): void }) {
  return (
    <label>
      {props.label}{' '}
      <select onChange={event => props.onChange(event.target.value as LocationPermission)}>
        {Object.entries(PERMISSION_LABELS).map(([value, label]) => (
          <option key={value} value={value}>
            {label}
          </option>
        ))}
      </select>
    </label>
  );
}

interface MeasurementInputProps {
  label: string;
  defaultValue: number | null;
  max: number;
  onChange(value: number | null): void;
}

function MeasurementInput({ label, defaultValue, max, onChange }: MeasurementInputProps) {
  return (
    <label>
      {label}{' '}
      <input
        type="number"
        min={0}
        max={max}
        step={0.1}
        placeholder="—"
        defaultValue={defaultValue ?? ''}
        onChange={({ target }) => {
          if (target.reportValidity()) onChange(target.value === '' ? null : target.valueAsNumber);
        }}
      />
    </label>
  );
}

export function LocationControls({ location }: PreviewServices) {
  const reading = location.getReading();

  function applyPosition(input: HTMLInputElement) {
    const result = parsePosition(input.value);
    if (result.ok) location.updateReading(result.value);
    input.setCustomValidity(result.ok ? '' : `Invalid position: ${result.errorCode}`);
    input.reportValidity();
  }

  return (
    <fieldset>
      <legend>Location</legend>
      <label>
        Position (press Enter){' '}
        <input
          defaultValue={formatPosition(reading)}
          onKeyDown={event => event.key === 'Enter' && applyPosition(event.currentTarget)}
        />
      </label>
      <MeasurementInput
        label="Speed (kn)"
        defaultValue={reading.sogKn}
        max={100}
        onChange={sogKn => location.updateReading({ sogKn })}
      />
      <MeasurementInput
        label="Course (°)"
        defaultValue={reading.cogDeg}
        max={359.9}
        onChange={cogDeg => location.updateReading({ cogDeg })}
      />
      <button onClick={() => location.movePosition(SEAWARD_BEARING_DEG, DRAG_DISTANCE_M)}>
        Drag {DRAG_DISTANCE_M} m
      </button>
      <button
        onClick={() =>
          location.movePosition(SEAWARD_BEARING_DEG, JUMP_DISTANCE_NM * NAUTICAL_MILE_M)
        }
      >
        Jump {JUMP_DISTANCE_NM} NM
      </button>
      <label>
        <input
          type="checkbox"
          onChange={({ target }) =>
            location.updateReading({
              accuracyM: target.checked ? WEAK_ACCURACY_M : NOMINAL_ACCURACY_M,
            })
          }
        />
        Weak GPS
      </label>
      <label>
        <input
          type="checkbox"
          onChange={event => location.setSignalAvailable(!event.target.checked)}
        />
        No signal
      </label>
      <button onClick={() => location.emitFix()}>Send one fix</button>
      <label>
        <input type="checkbox" onChange={event => location.setSwitchedOn(!event.target.checked)} />
        Location is off
      </label>
      <PermissionSelect label="Location permission" onChange={location.setPermission} />
      <PermissionSelect label="Answer to its prompt" onChange={location.setPromptAnswer} />
    </fieldset>
  );
}
