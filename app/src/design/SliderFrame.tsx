import type { ReactNode } from 'react';
import { Column, Row } from './layout.tsx';
import { Text } from './Text.tsx';

export interface SliderProps {
  label: string;
  value: number;
  /** The value with its unit. */
  valueText: string;
  min: number;
  max: number;
  step: number;
  onChange(value: number): void;
}

export function SliderFrame({
  label,
  valueText,
  children,
}: Pick<SliderProps, 'label' | 'valueText'> & { children: ReactNode }) {
  return (
    <Column gap="none">
      <Row aria-hidden wrap style={{ justifyContent: 'space-between' }}>
        <Text variant="label">{label}</Text>
        <Text variant="action">{valueText}</Text>
      </Row>
      {children}
    </Column>
  );
}
