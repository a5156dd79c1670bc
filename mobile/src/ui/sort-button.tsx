import ArrowUpDownIcon from 'lucide-react-native/icons/arrow-up-down';
import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { Button } from './button.tsx';
import { Dialog } from './dialog.tsx';
import { RadioGroup } from './radio-group.tsx';

interface SortButtonProps<Value> {
  title: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Names the order of a list, and opens the choices. */
export function SortButton<Value extends string>({
  title,
  options,
  value,
  onChange,
}: SortButtonProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const label = options.find((option) => option.value === value)?.label ?? title;

  function selectOption(selectedValue: Value) {
    onChange(selectedValue);
    setIsOpen(false);
  }

  return (
    <>
      <Button
        label={label}
        spokenLabel={`${title}: ${label}`}
        variant="text"
        icon={ArrowUpDownIcon}
        trailingIcon={ChevronDownIcon}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title={title} onClose={() => setIsOpen(false)}>
          <RadioGroup label={title} options={options} value={value} onChange={selectOption} />
        </Dialog>
      )}
    </>
  );
}
