import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { Button } from '../design/Button.tsx';
import { Sheet } from '../design/Sheet.tsx';

interface Props {
  label: string;
  /** The present choice, in words. */
  chosen: string;
  children(close: () => void): ReactNode;
}

/** Shows a filter's choice, and opens a sheet to change it. */
export function FilterButton({ label, chosen, children }: Props) {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <Button label={chosen} aria-label={`${label}: ${chosen}`} icon={ChevronDown} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={label} onClose={close}>
          {children(close)}
        </Sheet>
      )}
    </>
  );
}
