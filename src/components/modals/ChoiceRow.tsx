import { useState, type ReactNode } from 'react';
import { Badge } from '../common/Badge';
import { Icon, type IconName } from '../common/Icon';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { BottomSheet } from './BottomSheet';

interface ChoiceListProps<Value> {
  options: readonly { value: Value; label: string; description?: string; picture?: ReactNode }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function ChoiceList<Value extends string | number>({
  options,
  value,
  onChange,
}: ChoiceListProps<Value>) {
  return (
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
            onPress={() => onChange(option.value)}
          />
        );
      })}
    </ListGroup>
  );
}

interface SheetRowProps {
  icon: IconName;
  title: string;
  subtitle: string | undefined;
  renderSheet(closeSheet: () => void): ReactNode;
}

/** A row of a `ListGroup` that opens a sheet with the same title. */
export function SheetRow({ icon, title, subtitle, renderSheet }: SheetRowProps) {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <ListRow
        leading={<Badge icon={icon} />}
        title={title}
        subtitle={subtitle}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet isVisible={isOpen} title={title} onClose={closeSheet}>
        {renderSheet(closeSheet)}
      </BottomSheet>
    </>
  );
}

/** A row of a `ListGroup` that shows its current value and opens a sheet of options. */
export function ChoiceRow<Value extends string | number>({
  options,
  value,
  onChange,
  ...rowProps
}: ChoiceListProps<Value> & Pick<SheetRowProps, 'icon' | 'title'>) {
  return (
    <SheetRow
      {...rowProps}
      subtitle={options.find(option => option.value === value)?.label}
      renderSheet={closeSheet => (
        <ChoiceList
          options={options}
          value={value}
          onChange={newValue => {
            closeSheet();
            onChange(newValue);
          }}
        />
      )}
    />
  );
}
