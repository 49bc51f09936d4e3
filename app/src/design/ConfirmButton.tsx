import { type ComponentProps, useState } from 'react';
import { Button } from './Button.tsx';
import { Confirm } from './Sheet.tsx';

interface Props extends Omit<ComponentProps<typeof Button>, 'onPress' | 'href'> {
  question: string;
  consequence: string;
  onConfirm(): void;
}

/** A button that asks before it acts. */
export function ConfirmButton({ question, consequence, onConfirm, ...button }: Props) {
  const [asking, setAsking] = useState(false);
  function confirm() {
    setAsking(false);
    onConfirm();
  }
  return (
    <>
      <Button {...button} onPress={() => setAsking(true)} />
      {asking && (
        <Confirm
          title={question}
          text={consequence}
          confirmLabel={button.label}
          onConfirm={confirm}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
