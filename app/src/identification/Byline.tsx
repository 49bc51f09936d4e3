import type { ReactNode } from 'react';
import { Row } from '../design/layout.tsx';
import { Text } from '../design/Text.tsx';
import { formatInstant } from '../language/format.ts';
import { useLanguage } from '../language/messages.ts';

/** Its children are badges. */
export function Byline({ name, time, children }: { name: string; time: string | null; children?: ReactNode }) {
  const language = useLanguage();
  return (
    <Row wrap style={{ flexShrink: 1, rowGap: 0 }}>
      <Text variant="label">{name}</Text>
      {children}
      {time ? (
        <Text variant="small" color="muted">
          {formatInstant(time, language)}
        </Text>
      ) : null}
    </Row>
  );
}
