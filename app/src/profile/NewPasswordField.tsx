import { usePasswordInput } from '../accounts/fields.tsx';
import { accountMessages } from '../accounts/messages.ts';
import { TextField } from '../design/TextField.tsx';
import { useMessages } from '../language/messages.ts';
import { profileMessages } from './messages.ts';

interface Props {
  value: string;
  error: string | undefined;
  onChange(value: string): void;
  onSubmit(): void;
}

export function NewPasswordField({ onChange, onSubmit, ...state }: Props) {
  return (
    <TextField
      label={useMessages(profileMessages).newPassword}
      hint={useMessages(accountMessages).passwordHint}
      {...usePasswordInput('new-password')}
      {...state}
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
    />
  );
}
