import { ChipRow, ChoiceChips } from '@/components/ChipRow';
import type { ChoiceProps } from '@/components/option.types';
import { SelectField } from '@/components/SelectField';
import { useHasLargeText } from '@/components/useHasLargeText';

/** With large text, the chip for a long name would be wider than the screen. */
export function InitiativePicker(props: ChoiceProps<string>) {
  const hasLargeText = useHasLargeText();
  if (hasLargeText) return <SelectField label="Topic" {...props} />;
  return (
    <ChipRow>
      <ChoiceChips {...props} />
    </ChipRow>
  );
}
