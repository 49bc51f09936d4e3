import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { textSize, useTextScale } from '../device/text-size';
import { codeText } from '../language/errors.ts';
import { useLanguage } from '../language/messages.ts';
import { Icon } from './Icon.tsx';
import { Column, Row } from './layout.tsx';
import { Text, typeScale } from './Text.tsx';
import { radius, space, TARGET_SIZE, useColors } from './theme.ts';

export interface FieldProps {
  label: string;
  hint?: string;
  /** An error code. */
  error?: string;
}

export function FieldError({ code }: { code?: string }) {
  const language = useLanguage();
  if (!code) return null;
  return (
    <Row role="alert">
      <Icon glyph={CircleAlert} color="danger" size={18} />
      <Text variant="label" color="danger">
        {codeText(code, language)}
      </Text>
    </Row>
  );
}

/** The label above a control, and its hint and error below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  return (
    <Column gap="s">
      <Text variant="label">{label}</Text>
      {children}
      {hint && !error ? (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      ) : null}
      <FieldError code={error} />
    </Column>
  );
}

export function useInputStyle(error?: string) {
  const colors = useColors();
  return {
    fontFamily: typeScale.body.fontFamily,
    fontSize: textSize(typeScale.body.fontSize),
    color: colors.ink,
    backgroundColor: colors.surface,
    borderColor: error ? colors.danger : colors.outline,
    borderWidth: error ? 2 : 1,
    borderRadius: radius.field,
    minHeight: Math.max(TARGET_SIZE, (typeScale.body.lineHeight + space.s) * useTextScale()),
    minWidth: 0,
    paddingLeft: space.m,
    paddingRight: space.m,
  };
}
