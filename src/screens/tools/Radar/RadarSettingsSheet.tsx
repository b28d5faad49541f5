import { AppText } from '../../../components/common/AppText';
import { ListGroup } from '../../../components/common/ListGroup';
import { Section } from '../../../components/common/Section';
import { Segments } from '../../../components/common/Segments';
import { SwitchRow } from '../../../components/common/SwitchRow';
import { BottomSheet } from '../../../components/modals/BottomSheet';
import {
  CPA_LIMITS_NM,
  ORIENTATIONS,
  VECTOR_MODES,
  VECTOR_TIMES_MINUTES,
} from '../../../domain/radar/radarSettings';
import { TCPA_LIMIT_MINUTES } from '../../../domain/radar/trackTargets';
import { formatLimit } from '../../../domain/text/formatNumbers';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useUnits } from '../../../hooks/useUnits';
import { useTranslation } from '../../../i18n/useTranslation';
import { updatePreferences } from '../../../store/preferences/preferencesSlice';

interface RadarSettingsSheetProps {
  isVisible: boolean;
  onClose(): void;
}

export function RadarSettingsSheet(sheetProps: RadarSettingsSheetProps) {
  const { t } = useTranslation('radar');
  const dispatch = useAppDispatch();
  const settings = useAppSelector(state => state.preferences.radar);
  const { symbol, convertToDisplay } = useUnits('distance');
  const cpaLimitTitle = t('cpaLimit', { unit: symbol });
  const cpaLimitOptions = CPA_LIMITS_NM.map(value => ({
    value,
    label: formatLimit(convertToDisplay(value)),
  }));
  return (
    <BottomSheet title={t('settings')} {...sheetProps}>
      <Segments
        label={t('orientationLabel')}
        options={ORIENTATIONS.map(value => ({ value, label: t(`orientation.${value}`) }))}
        value={settings.orientation}
        onChange={orientation => dispatch(updatePreferences({ radar: { orientation } }))}
      />
      <Section title={t('vectorsLabel')}>
        <Segments
          label={t('vectorsLabel')}
          options={VECTOR_MODES.map(value => ({ value, label: t(`vectorMode.${value}`) }))}
          value={settings.vectorMode}
          onChange={vectorMode => dispatch(updatePreferences({ radar: { vectorMode } }))}
        />
        <Segments
          label={t('vectorTime')}
          options={VECTOR_TIMES_MINUTES.map(value => ({ value, label: t('minutes', { value }) }))}
          value={settings.vectorMinutes}
          onChange={vectorMinutes => dispatch(updatePreferences({ radar: { vectorMinutes } }))}
        />
        <AppText variant="caption" color="muted">
          {t('vectorHint')}
        </AppText>
      </Section>
      <Section title={cpaLimitTitle}>
        <Segments
          label={cpaLimitTitle}
          options={cpaLimitOptions}
          value={settings.cpaLimitNm}
          onChange={cpaLimitNm => dispatch(updatePreferences({ radar: { cpaLimitNm } }))}
        />
        <AppText variant="caption" color="muted">
          {t('cpaLimitHint', { minutes: TCPA_LIMIT_MINUTES })}
        </AppText>
      </Section>
      <ListGroup>
        <SwitchRow
          title={t('approachAlert')}
          subtitle={t('approachAlertHint')}
          isOn={settings.isApproachAlertEnabled}
          onChange={isApproachAlertEnabled =>
            dispatch(updatePreferences({ radar: { isApproachAlertEnabled } }))
          }
        />
      </ListGroup>
    </BottomSheet>
  );
}
