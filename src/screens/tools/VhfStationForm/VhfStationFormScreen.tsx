import type { StaticScreenProps } from '@react-navigation/native';
import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { vhfCatalog } from '../../../catalog/vhf';
import { Button } from '../../../components/common/Button';
import { Screen } from '../../../components/common/Screen';
import { TextField } from '../../../components/common/TextField';
import { PositionField } from '../../../components/fields/PositionField';
import { ValidatedField } from '../../../components/fields/ValidatedField';
import { ConfirmDialog } from '../../../components/modals/ConfirmDialog';
import { formatPosition } from '../../../domain/geodesy/formatPosition';
import { MAX_STATION_TEXT_LENGTHS, OWN_STATION_FIELDS } from '../../../domain/vhf/ownStation';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useForm } from '../../../hooks/useForm';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { deleteOwnStation, saveOwnStation } from '../../../store/vhf/ownStationsSlice';

const POSITION_FRACTION_DIGIT_COUNT = 3;

function RemoveButton({ action, onConfirm }: { action: 'delete' | 'revert'; onConfirm(): void }) {
  const { t } = useTranslation('vhf');
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button variant="text" label={t(`${action}.label`)} onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        icon="trash-can-outline"
        title={t(`${action}.label`)}
        message={t(`${action}.message`)}
        confirmLabel={t('confirmRemoval')}
        onConfirm={() => {
          setIsConfirming(false);
          onConfirm();
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

/** Adds a station or, with the route's `stationId`, changes the user's own or corrects a listed one. */
export function VhfStationFormScreen({
  route,
}: StaticScreenProps<{ stationId?: string; initialName?: string }>) {
  const { stationId, initialName } = route.params;
  const { t } = useTranslation('vhf');
  const { getText } = useLanguage();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const entry = stationId === undefined ? undefined : vhfCatalog.findById(stationId);
  const ownStation = useAppSelector(state => state.ownStations.find(({ id }) => id === stationId));
  const form = useForm(`vhfStation.${stationId ?? 'new'}`, OWN_STATION_FIELDS, {
    name: ownStation?.name ?? (entry ? getText(entry, 'portName') : initialName),
    callName: (ownStation ?? entry)?.callName ?? '',
    channel: (ownStation ?? entry)?.channel,
    note: ownStation?.note,
    position: ownStation?.position
      ? formatPosition(ownStation.position, POSITION_FRACTION_DIGIT_COUNT)
      : '',
  });

  function closeForm() {
    form.resetForm();
    navigation.goBack();
  }

  function saveStation() {
    const values = form.submitForm();
    if (!values) return;
    const texts = { callName: values.callName.trim(), note: values.note.trim() };
    dispatch(
      saveOwnStation({ ...values, ...texts, id: stationId ?? nanoid(), updatedAtMs: Date.now() }),
    );
    closeForm();
  }

  return (
    <Screen
      title={t(stationId === undefined ? 'add' : 'edit')}
      subtitle={t('form.hint')}
      footer={<Button label={t('form.save')} onPress={saveStation} />}
    >
      <ValidatedField
        label={t('form.name')}
        maxLength={MAX_STATION_TEXT_LENGTHS.name}
        textDirection={undefined}
        describeError={() => t('form.nameMissing')}
        {...form.getFieldProps('name')}
      />
      <ValidatedField
        label={t('form.channels')}
        hint={t('form.channelsHint')}
        maxLength={MAX_STATION_TEXT_LENGTHS.channel}
        keyboardType="numbers-and-punctuation"
        describeError={errorCode => t(`form.channels.${errorCode}`)}
        {...form.getFieldProps('channel')}
      />
      <TextField
        label={t('form.callName')}
        maxLength={MAX_STATION_TEXT_LENGTHS.callName}
        autoCapitalize="words"
        {...form.getTextProps('callName')}
      />
      <PositionField label={t('form.position')} {...form.getFieldProps('position')} />
      <TextField
        label={t('form.note')}
        maxLength={MAX_STATION_TEXT_LENGTHS.note}
        multiline
        {...form.getTextProps('note')}
      />
      {ownStation && (
        <RemoveButton
          action={entry ? 'revert' : 'delete'}
          onConfirm={() => {
            dispatch(deleteOwnStation(ownStation.id));
            closeForm();
          }}
        />
      )}
    </Screen>
  );
}
