import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { Segments } from '../../../components/common/Segments';
import { PositionField } from '../../../components/fields/PositionField';
import { BottomSheet } from '../../../components/modals/BottomSheet';
import { POSITION_FIELD } from '../../../domain/forms/fields';
import { formatPosition } from '../../../domain/geodesy/formatPosition';
import type { ManualPosition } from '../../../domain/location/positionChoice';
import { useForm } from '../../../hooks/useForm';
import { useTranslation } from '../../../i18n/useTranslation';
import { PortSearch } from '../PortSearch';

const SOURCES = ['gps', 'port', 'typed'] as const;
const EDITED_FRACTION_DIGIT_COUNT = 3;

export type PositionSheetSource = (typeof SOURCES)[number];

interface PositionSheetProps {
  isVisible: boolean;
  /** The selected segment. */
  source: PositionSheetSource;
  /** Fills the position field until the user edits it. */
  manualPosition: ManualPosition | null;
  /** Replaces the hint that the position follows the ship. */
  gpsHint?: string;
  onChangeSource(source: PositionSheetSource): void;
  /** Called after `onClose`. */
  onSelect(selection: ManualPosition | 'gps'): void;
  onClose(): void;
}

/** Offers GPS, a port or a typed position, all in one modal because iOS shows one at a time. */
export function PositionSheet(props: PositionSheetProps) {
  const { isVisible, source, manualPosition, onChangeSource, onSelect, onClose } = props;
  const { t } = useTranslation('location');
  const savedText = manualPosition && formatPosition(manualPosition, EDITED_FRACTION_DIGIT_COUNT);
  const form = useForm('position', { position: POSITION_FIELD }, { position: savedText ?? '' });

  function selectPosition(selection: ManualPosition | 'gps') {
    form.resetForm();
    onClose();
    onSelect(selection);
  }

  function submitText() {
    const values = form.submitForm();
    if (values) selectPosition(values.position);
  }

  const footers = {
    gps: <Button label={t('useGps')} onPress={() => selectPosition('gps')} />,
    port: null,
    typed: <Button label={t('usePosition')} onPress={submitText} />,
  };

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('position')}
      footer={footers[source]}
      onClose={onClose}
    >
      <Segments
        label={t('source')}
        options={SOURCES.map(value => ({ value, label: t(`source.${value}`) }))}
        value={source}
        onChange={onChangeSource}
      />
      {source === 'gps' && (
        <EmptyState
          icon="crosshairs-gps"
          title={t('gpsPosition')}
          message={props.gpsHint ?? t('gpsHint')}
        />
      )}
      {source === 'port' && (
        <PortSearch onSelect={({ id, lat, lon }) => selectPosition({ lat, lon, portId: id })} />
      )}
      {source === 'typed' && (
        <PositionField
          label={t('coordinates')}
          enterKeyHint="done"
          onSubmitEditing={submitText}
          {...form.getFieldProps('position')}
        />
      )}
    </BottomSheet>
  );
}
