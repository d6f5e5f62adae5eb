import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';

import { Chip } from './Chip';
import type { Option } from './option.types';
import { SelectSheet } from './SelectSheet';

interface SelectChipProps<Value> {
  label: string;
  /** The option that clears the filter, such as "All countries". */
  allLabel: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

/** A filter chip that opens a sheet of options. */
export function SelectChip<Value>({
  label,
  allLabel,
  options,
  value,
  onChange,
}: SelectChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <Chip
        label={selectedOption?.label ?? label}
        trailingIcon={ChevronDown}
        isSelected={selectedOption !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet<Value | null>
        title={label}
        options={[{ value: null, label: allLabel }, ...options]}
        value={value}
        onChange={onChange}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
