import { type ReactElement, useState } from 'react';

import { ActionRow } from '@/components/ui/ActionRow';
import { BottomSheet } from '@/components/ui/BottomSheet';
import type { Choice } from '@/components/ui/ChoiceTiles';
import type { IconName } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/RowGroup';

interface ChoiceRowProps<Value> {
  icon: IconName;
  title: string;
  choices: Choice<Value>[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

/** A settings row that shows its value, and opens a sheet of the choices. */
export function ChoiceRow<Value extends string>({
  icon,
  title,
  choices,
  selectedValue,
  onSelect,
}: ChoiceRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = choices.find(({ value }) => value === selectedValue)?.label;

  function selectValue(value: Value): void {
    setIsOpen(false);
    onSelect(value);
  }

  return (
    <>
      <ActionRow icon={icon} title={title} detail={selectedLabel} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <BottomSheet title={title} onClose={() => setIsOpen(false)}>
          <RowGroup>
            {choices.map(({ value, label }) => (
              <ActionRow
                key={value}
                title={label}
                isSelected={value === selectedValue}
                onPress={() => selectValue(value)}
              />
            ))}
          </RowGroup>
        </BottomSheet>
      )}
    </>
  );
}
