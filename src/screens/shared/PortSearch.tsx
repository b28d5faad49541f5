import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { portCatalog } from '../../catalog/ports';
import { SearchField } from '../../components/common/SearchField';
import type { Port } from '../../domain/tides/port';
import { searchPorts } from '../../domain/tides/searchPorts';
import { PortSections } from './PortSections';

export function PortSearch({ onSelect }: { onSelect(port: Port): void }) {
  const { t } = useTranslation('ports');
  const [query, setQuery] = useState('');
  return (
    <>
      <SearchField label={t('search')} value={query} onChangeText={setQuery} />
      <PortSections ports={searchPorts(portCatalog.listAll(), query)} onSelect={onSelect} />
    </>
  );
}
