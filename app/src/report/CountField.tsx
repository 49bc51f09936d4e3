import { MAX_COUNT } from '@feltbog/core/observations/fields';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { Button } from '../design/Button.tsx';
import { TextField } from '../design/TextField.tsx';
import { useMessages } from '../language/messages.ts';
import { observationMessages } from '../observations/messages.ts';
import { reportMessages } from './messages.ts';

export function CountField({
  value,
  onChange,
  error,
}: {
  value: string;
  onChange(text: string): void;
  error?: string;
}) {
  const t = useMessages(reportMessages);
  const step = (by: number) => () =>
    onChange(String(Math.min(MAX_COUNT, Math.max(1, (Number.parseInt(value, 10) || 0) + by))));
  return (
    <TextField
      label={useMessages(observationMessages).count}
      value={value}
      onChangeText={onChange}
      error={error}
      inputMode="numeric"
      selectTextOnFocus
      before={<Button label={t.fewer} icon={Minus} iconOnly onPress={step(-1)} />}
      after={<Button label={t.more} icon={Plus} iconOnly onPress={step(1)} />}
    />
  );
}
