import { Button } from '../../../components/common/Button';
import { Screen } from '../../../components/common/Screen';
import { ValidatedField } from '../../../components/fields/ValidatedField';
import { MAX_SHIP_NAME_LENGTH, SHIP_PROFILE_FIELDS } from '../../../domain/vhf/shipProfile';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useForm } from '../../../hooks/useForm';
import { useShipData } from '../../../hooks/useShipData';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { updatePreferences } from '../../../store/preferences/preferencesSlice';

export function ShipProfileScreen() {
  const { t } = useTranslation('ship');
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const profile = useAppSelector(state => state.preferences.shipProfile);
  const reportedMmsi = useShipData(snapshot => snapshot.ownMmsi);
  const form = useForm('shipProfile', SHIP_PROFILE_FIELDS, {
    name: profile.name ?? '',
    callSign: profile.callSign ?? '',
    mmsi: profile.mmsi ?? '',
    personCount: profile.personCount?.toString(),
  });

  function saveProfile() {
    const shipProfile = form.submitForm();
    if (!shipProfile) return;
    dispatch(updatePreferences({ shipProfile }));
    form.resetForm();
    navigation.goBack();
  }

  return (
    <Screen
      title={t('profile.title')}
      subtitle={t('profile.hint')}
      footer={<Button label={t('profile.save')} onPress={saveProfile} />}
    >
      <ValidatedField
        label={t('profile.name')}
        hint={t('profile.nameHint')}
        autoCapitalize="characters"
        describeError={() => t('profile.nameError', { maxLength: MAX_SHIP_NAME_LENGTH })}
        {...form.getFieldProps('name')}
      />
      <ValidatedField
        label={t('profile.callSign')}
        autoCapitalize="characters"
        describeError={() => t('profile.callSignError')}
        {...form.getFieldProps('callSign')}
      />
      <ValidatedField
        label={t('profile.mmsi')}
        hint={t('profile.mmsiHint')}
        keyboardType="number-pad"
        describeError={() => t('profile.mmsiError')}
        {...form.getFieldProps('mmsi')}
      />
      {reportedMmsi !== null && reportedMmsi !== form.texts.mmsi && (
        <Button
          variant="outline"
          icon="wifi"
          label={t('profile.useReportedMmsi', { mmsi: reportedMmsi })}
          onPress={() => form.setText('mmsi', reportedMmsi)}
        />
      )}
      <ValidatedField
        label={t('profile.personCount')}
        keyboardType="number-pad"
        describeError={() => t('profile.personCountError')}
        {...form.getFieldProps('personCount')}
      />
    </Screen>
  );
}
