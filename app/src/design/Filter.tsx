import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { Chip } from './Chip.tsx';
import { ChoiceChips, type ChoiceProps } from './Choice.tsx';
import { Sheet } from './Sheet.tsx';

interface Props {
  label: string;
  /** The present choice, in words. */
  chosen: string;
  /** Whether it differs from the usual choice. */
  isSet: boolean;
  children(close: () => void): ReactNode;
}

/** Shows a filter's choice, and opens a sheet to change it. */
export function Filter({ label, chosen, isSet, children }: Props) {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <Chip
        label={chosen}
        aria-label={`${label}: ${chosen}`}
        chosen={isSet}
        icon={ChevronDown}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={label} closesOutside onClose={close}>
          {children(close)}
        </Sheet>
      )}
    </>
  );
}

/** A filter with a list of options, of which the first is the usual one. */
export function ChoiceFilter<Value>({ onChange, ...choice }: ChoiceProps<Value>) {
  const index = choice.options.findIndex(({ value }) => value === choice.value);
  return (
    <Filter label={choice.label} chosen={choice.options[index]?.label ?? ''} isSet={index > 0}>
      {(close) => (
        <ChoiceChips
          {...choice}
          inSheet
          onChange={(value) => {
            close();
            onChange(value);
          }}
        />
      )}
    </Filter>
  );
}
