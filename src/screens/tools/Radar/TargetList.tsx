import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Section } from '../../../components/common/Section';
import type { TrackedTarget } from '../../../domain/radar/target';
import { TargetCard } from './TargetCard';

/** Every card renders each second, so a busy port is listed a page at a time. */
const PAGE_SIZE = 8;

interface TargetListProps {
  targets: TrackedTarget[];
  onSelect(mmsi: string): void;
}

export function TargetList({ targets, onSelect }: TargetListProps) {
  const { t } = useTranslation('radar');
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  if (targets.length === 0) return null;
  return (
    <Section title={t('listTitle')}>
      {targets.slice(0, shownCount).map(target => (
        <TargetCard key={target.report.mmsi} target={target} onSelect={onSelect} />
      ))}
      {targets.length > shownCount && (
        <Button
          label={t('showMore', { hiddenCount: targets.length - shownCount })}
          variant="text"
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
