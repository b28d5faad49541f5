import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { portCatalog } from '../../catalog/ports';
import { SearchField } from '../../components/common/SearchField';
import { BottomSheet } from '../../components/modals/BottomSheet';
import type { Port } from '../../domain/tides/port';
import { searchPorts } from '../../domain/tides/searchPorts';
import { PortSections } from './PortSections';

interface PortPickerSheetProps {
  isVisible: boolean;
  /** Called after `onClose`. */
  onSelect(port: Port): void;
  onClose(): void;
}

/** Mounted only while the sheet is open, so each opening starts with an empty query. */
function PortSearch({ onSelect }: Pick<PortPickerSheetProps, 'onSelect'>) {
  const { t } = useTranslation('ports');
  const [query, setQuery] = useState('');
  return (
    <>
      <SearchField label={t('search')} value={query} onChangeText={setQuery} />
      <PortSections ports={searchPorts(portCatalog.listAll(), query)} onSelect={onSelect} />
    </>
  );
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
