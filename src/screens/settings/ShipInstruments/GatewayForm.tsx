import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Pill } from '../../../components/common/Pill';
import { ValidatedField } from '../../../components/fields/ValidatedField';
import {
  DEFAULT_PORT,
  formatGatewayAddress,
  GATEWAY_PRESETS,
  parseGatewayAddress,
  type GatewayAddress,
} from '../../../domain/nmea/gatewayAddress';
import { useForm } from '../../../hooks/useForm';
import { useAppDispatch } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { disableGateway, enableGateway } from '../../../store/shipData/gatewaySlice';
import { layout } from '../../../styles/layout';

const EXAMPLE_TEXT = '192.168.1.1:10110';
const FIELDS = { address: { parse: parseGatewayAddress } };

interface PresetPillsProps {
  selectedName?: string;
  onSelect(addressText: string): void;
}

function PresetPills({ selectedName, onSelect }: PresetPillsProps) {
  return (
    <View style={layout.wrappedRow}>
      {GATEWAY_PRESETS.map(preset => (
        <Pill
          key={preset.name}
          label={preset.name}
          isSelected={preset.name === selectedName}
          onPress={() => onSelect(formatGatewayAddress(preset))}
        />
      ))}
    </View>
  );
}

interface GatewayFormProps {
  address: GatewayAddress | null;
  isEnabled: boolean;
  onConnect(): void;
}

export function GatewayForm({ address, isEnabled, onConnect }: GatewayFormProps) {
  const { t } = useTranslation('ship');
  const dispatch = useAppDispatch();
  const savedText = address ? formatGatewayAddress(address) : '';
  const form = useForm('gateway', FIELDS, { address: savedText });
  const addressProps = form.getFieldProps('address');
  const typedText = form.values && formatGatewayAddress(form.values.address);

  function connectGateway() {
    const values = form.submitForm();
    if (!values) return;
    dispatch(enableGateway(values.address));
    form.resetForm();
    onConnect();
  }

  return (
    <>
      <ValidatedField
        label={t('address')}
        hint={t('addressHint', { port: DEFAULT_PORT })}
        placeholder={EXAMPLE_TEXT}
        autoCapitalize="none"
        keyboardType="url"
        enterKeyHint="go"
        onSubmitEditing={connectGateway}
        describeError={errorCode => t(`address.${errorCode}`, { example: EXAMPLE_TEXT })}
        {...addressProps}
      />
      <AppText variant="label">{t('presets')}</AppText>
      <PresetPills
        selectedName={
          GATEWAY_PRESETS.find(preset => formatGatewayAddress(preset) === typedText)?.name
        }
        onSelect={addressProps.onChangeText}
      />
      {(!isEnabled || typedText !== savedText) && (
        <Button label={t('connect')} onPress={connectGateway} />
      )}
      {isEnabled && (
        <Button
          variant="outline"
          label={t('disconnect')}
          onPress={() => dispatch(disableGateway())}
        />
      )}
    </>
  );
}
