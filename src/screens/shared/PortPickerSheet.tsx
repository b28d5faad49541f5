import { BottomSheet } from '../../components/modals/BottomSheet';
import type { Port } from '../../domain/tides/port';
import { useTranslation } from '../../i18n/useTranslation';
import { PortSearch } from './PortSearch';

interface PortPickerSheetProps {
  isVisible: boolean;
  /** Called after `onClose`. */
  onSelect(port: Port): void;
  onClose(): void;
}

export function PortPickerSheet({ isVisible, onSelect, onClose }: PortPickerSheetProps) {
  const { t } = useTranslation('ports');
  return (
    <BottomSheet isVisible={isVisible} title={t('choosePort')} onClose={onClose}>
      <PortSearch
        onSelect={port => {
          onClose();
          onSelect(port);
        }}
      />
    </BottomSheet>
  );
}
