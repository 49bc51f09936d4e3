import { Unreachable } from '@feltbog/core/api/client';
import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { errorText } from '../language/errors.ts';
import { useLanguage, useMessages } from '../language/messages.ts';
import { Button } from './Button.tsx';
import { type Glyph, Icon } from './Icon.tsx';
import { Column } from './layout.tsx';
import { designMessages } from './messages.ts';
import { Text } from './Text.tsx';
import { radius, space, useColors } from './theme.ts';

/** Its children say what to do next. */
export function EmptyState({
  icon,
  title,
  text,
  children,
}: {
  icon: Glyph;
  title: string;
  text?: string;
  children?: ReactNode;
}) {
  return (
    <Column style={{ alignItems: 'center', paddingVertical: space.xl }}>
      <Column style={{ padding: space.l, borderRadius: radius.pill, backgroundColor: useColors().band }}>
        <Icon glyph={icon} size={40} />
      </Column>
      <Text variant="heading" centred role="status">
        {title}
      </Text>
      {text ? (
        <Text color="muted" centred style={{ maxWidth: 420 }}>
          {text}
        </Text>
      ) : null}
      {children}
    </Column>
  );
}

export function Loading() {
  return (
    <ActivityIndicator
      size="large"
      aria-label={useMessages(designMessages).loading}
      color={useColors().link}
      style={{ padding: space.xl }}
    />
  );
}

export function Failure({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const t = useMessages(designMessages);
  const language = useLanguage();
  const offline = error instanceof Unreachable;
  return (
    <EmptyState icon={offline ? WifiOff : CircleAlert} title={offline ? t.offline : errorText(error, language)}>
      <Button label={t.tryAgain} onPress={() => onRetry()} />
    </EmptyState>
  );
}

type Query<Data> = Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch(): unknown };

/** Shows a query's data, or its loading, offline or error state while it has none. */
export function QueryView<Data>({ query, children }: { query: Query<Data>; children(data: Data): ReactNode }) {
  if (query.data !== undefined) return children(query.data);
  return query.error ? <Failure error={query.error} onRetry={query.refetch} /> : <Loading />;
}
