import { observationsApi } from '@feltbog/core/observations/api';
import type { ExactObservation } from '@feltbog/core/observations/observation';
import { reviewApi } from '@feltbog/core/review/api';
import type { Decision } from '@feltbog/core/review/decision';
import { useMutation } from '@tanstack/react-query';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { api } from '../api/client.ts';
import { hasCode } from '../api/has-code.ts';
import { refreshRoutes } from '../api/queries.ts';
import { Button } from '../design/Button.tsx';
import { Row, Section } from '../design/layout.tsx';
import { Notice } from '../design/Notice.tsx';
import { useMessages } from '../language/messages.ts';
import { Changes } from './Changes.tsx';
import { reviewMessages } from './messages.ts';
import { RejectSheet } from './RejectSheet.tsx';

/** Decides on one find from its own page, also one that is not in the queue. */
export function DecisionButtons({ find }: { find: ExactObservation }) {
  const t = useMessages(reviewMessages);
  // The page refreshes itself, so the version is that from when the sheet was opened.
  const [rejecting, setRejecting] = useState<ExactObservation>();
  const onSettled = () => refreshRoutes(observationsApi.get);
  const decision = useMutation({
    mutationFn: ({ seen: { id, version }, ...body }: Omit<Decision, 'version'> & { seen: ExactObservation }) =>
      api(reviewApi.decide, { params: { id }, body: { ...body, version } }),
    onSettled,
  });
  const undo = useMutation({
    mutationFn: () => api(reviewApi.undo, { body: { finds: [{ id: find.id, version: find.version }] } }),
    onSettled,
  });
  const disabled = decision.isPending || undo.isPending;
  const failed = decision.isError ? decision.variables : undefined;
  const wasStale = hasCode(decision.error, 'stale_version');

  return (
    <Section title={t.title}>
      {failed && wasStale && (
        <Notice tone="danger" text={t.justChanged}>
          <Changes before={failed.seen} after={find} />
        </Notice>
      )}
      <Row wrap>
        {find.status !== 'approved' && find.species && (
          <Button
            grow
            label={t.approve}
            icon={BadgeCheck}
            disabled={disabled}
            onPress={() => decision.mutate({ seen: find, status: 'approved' })}
          />
        )}
        {find.status !== 'rejected' && (
          <Button
            grow
            kind="danger"
            label={t.reject}
            icon={CircleX}
            disabled={disabled}
            onPress={() => setRejecting(find)}
          />
        )}
        {decision.data?.version === find.version && (
          <Button grow label={t.undo} icon={Undo} disabled={disabled} onPress={() => undo.mutate()} />
        )}
      </Row>
      {rejecting && (
        <RejectSheet
          initialReason={failed?.rejectReason ?? undefined}
          onReject={(rejectReason) => decision.mutate({ seen: rejecting, status: 'rejected', rejectReason })}
          onClose={() => setRejecting(undefined)}
        />
      )}
    </Section>
  );
}
