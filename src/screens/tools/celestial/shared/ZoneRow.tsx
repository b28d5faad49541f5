import { ChoiceRow } from '../../../../components/modals/ChoiceRow';
import { createRange } from '../../../../domain/arrays';
import { formatUtcOffset } from '../../../../domain/timeZones';
import { useAppDispatch, useAppSelector } from '../../../../hooks/useStore';
import { useTranslation } from '../../../../i18n/useTranslation';
import { updatePreferences } from '../../../../store/preferences/preferencesSlice';

/** The default zone of the position, or an offset from UTC in minutes. */
type ZoneChoice = 'default' | number;

const WHOLE_HOUR_OFFSETS = createRange(27).map(index => index - 12);
const HALF_HOUR_OFFSETS = [-3.5, -2.5, 3.5, 5.5, 6.5, 9.5, 10.5];
const OFFSET_OPTIONS = [...WHOLE_HOUR_OFFSETS, ...HALF_HOUR_OFFSETS]
  .sort((left, right) => left - right)
  .map(hours => ({ value: hours * 60, label: formatUtcOffset(hours * 60) }));

export function ZoneRow({ isPort }: { isPort: boolean }) {
  const { t } = useTranslation('celestial');
  const dispatch = useAppDispatch();
  const offsetMinutes = useAppSelector(state => state.preferences.skyOffsetMinutes);
  const defaultLabel = t(isPort ? 'zone.port' : 'zone.nautical');
  return (
    <ChoiceRow<ZoneChoice>
      icon="web-clock"
      title={t('zone')}
      options={[{ value: 'default', label: defaultLabel }, ...OFFSET_OPTIONS]}
      value={offsetMinutes ?? 'default'}
      onChange={choice =>
        dispatch(updatePreferences({ skyOffsetMinutes: choice === 'default' ? null : choice }))
      }
    />
  );
}
