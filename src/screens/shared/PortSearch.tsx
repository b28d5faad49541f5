import { useState } from 'react';
import { portCatalog } from '../../catalog/ports';
import { SearchField } from '../../components/common/SearchField';
import type { Port } from '../../domain/tides/port';
import { searchPorts } from '../../domain/tides/searchPorts';
import { useTranslation } from '../../i18n/useTranslation';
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
