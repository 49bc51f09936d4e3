import type { ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { Field, type FieldProps, useInputStyle } from './Field.tsx';
import { Row } from './layout.tsx';
import { useColors } from './theme.ts';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  before?: ReactNode;
  after?: ReactNode;
}

export function TextField({ label, hint, error, before, after, ...input }: TextFieldProps) {
  const style = useInputStyle(error);
  return (
    <Field label={label} hint={hint} error={error}>
      <Row>
        {before}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={useColors().muted}
          {...input}
          style={[
            style,
            { flex: 1 },
            Boolean(before && after) && { textAlign: 'center' },
            input.multiline && { minHeight: 2 * style.minHeight, paddingVertical: 12, textAlignVertical: 'top' },
          ]}
        />
        {after}
      </Row>
    </Field>
  );
}
