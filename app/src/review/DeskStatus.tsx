import { MAX_COUNTED_FINDS } from '@feltbog/core/review/queue';
import { Text } from '../design/Text.tsx';
import { useTextScale } from '../device/text-size';
import { formatNumber } from '../language/format.ts';
import { useLanguage, useMessages } from '../language/messages.ts';
import type { DeskState, Report } from './desk-state.ts';
import { reviewMessages } from './messages.ts';

/** How many finds wait, and what came of the latest action. */
export function DeskStatus({ waiting, report }: Pick<DeskState, 'waiting' | 'report'>) {
  const t = useMessages(reviewMessages);
  const count = formatNumber(waiting ?? 0, useLanguage());
  const parts = [
    waiting !== undefined && t.waiting(waiting >= MAX_COUNTED_FINDS ? t.overCount(count) : count),
    ...Object.entries(report).map(([kind, finds]) => finds > 0 && t.reports[kind as keyof Report](finds)),
  ];
  return (
    <Text role="status" variant="label" color="muted" style={{ flexGrow: 1, flexBasis: 64 * useTextScale() }}>
      {parts.filter(Boolean).join(' · ')}
    </Text>
  );
}
