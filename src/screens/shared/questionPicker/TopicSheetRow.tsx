import { useState, type ReactNode } from 'react';
import { Badge } from '../../../components/common/Badge';
import { Button } from '../../../components/common/Button';
import type { IconName } from '../../../components/common/Icon';
import { ListRow } from '../../../components/common/ListRow';
import { BottomSheet } from '../../../components/modals/BottomSheet';
import type { Topic } from '../../../domain/quiz/questionSelection';
import { useTranslation } from '../../../i18n/useTranslation';
import { useTopicNames } from './useTopicNames';

interface TopicSheetRowProps {
  icon: IconName;
  title: string;
  /** The subtitle while `selectedTopics` is empty. */
  placeholder: string;
  selectedTopics: readonly Topic[];
  /** The content of the sheet. */
  children: ReactNode;
}

/** A row that lists the selected topics of one kind, and opens a sheet to change them. */
export function TopicSheetRow({
  icon,
  title,
  placeholder,
  selectedTopics,
  children,
}: TopicSheetRowProps) {
  const { t } = useTranslation();
  const getTopicNames = useTopicNames();
  const [isOpen, setIsOpen] = useState(false);
  const names = selectedTopics.map(topic => getTopicNames(topic).shortName);
  return (
    <>
      <ListRow
        leading={<Badge icon={icon} />}
        title={title}
        subtitle={names.join(t('listSeparator')) || placeholder}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isVisible={isOpen}
        title={title}
        onClose={() => setIsOpen(false)}
        footer={<Button label={t('done')} onPress={() => setIsOpen(false)} />}
      >
        {children}
      </BottomSheet>
    </>
  );
}
