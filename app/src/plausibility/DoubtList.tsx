import type { Doubt } from '@feltbog/core/plausibility/doubt';
import { Button } from '../design/Button.tsx';
import { Column } from '../design/layout.tsx';
import { Notice } from '../design/Notice.tsx';
import { useLanguage, useMessages } from '../language/messages.ts';
import { doubtText, plausibilityMessages } from './messages.ts';

export function DoubtList({ doubts }: { doubts: Doubt[] }) {
  const t = useMessages(plausibilityMessages);
  const language = useLanguage();
  if (doubts.length === 0) return null;
  return (
    <Column gap="xs">
      {doubts.map((doubt) => (
        <Notice key={doubt.kind} tone="warning" text={doubtText(doubt, language)}>
          {doubt.kind === 'duplicate' && (
            <Button kind="plain" label={t.openOther} href={`/observations/${doubt.findId}`} />
          )}
        </Notice>
      ))}
    </Column>
  );
}
