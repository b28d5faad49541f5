import { useState, type ReactNode } from 'react';
import { Badge } from '../common/Badge';
import { Icon, type IconName } from '../common/Icon';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { BottomSheet } from './BottomSheet';

interface ChoiceRowProps<Value> {
  icon: IconName;
  title: string;
  options: readonly { value: Value; label: string; description?: string; picture?: ReactNode }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

/** A row of a `ListGroup` that shows its current value and opens a sheet of options. */
export function ChoiceRow<Value extends string | number>({
  icon,
  title,
  options,
  value,
  onChange,
}: ChoiceRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        leading={<Badge icon={icon} />}
        title={title}
        subtitle={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet isVisible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <ListGroup>
          {options.map(option => {
            const isSelected = option.value === value;
            return (
              <ListRow
                key={option.value}
                role="radio"
                aria-checked={isSelected}
                leading={option.picture}
                title={option.label}
                subtitle={option.description}
                trailing={
                  <Icon
                    name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                    color={isSelected ? 'primary' : 'muted'}
                  />
                }
                onPress={() => {
                  setIsOpen(false);
                  onChange(option.value);
                }}
              />
            );
          })}
        </ListGroup>
      </BottomSheet>
    </>
  );
}
