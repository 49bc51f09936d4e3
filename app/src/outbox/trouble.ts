import type { Language } from '@feltbog/core/language';
import { codeText } from '../language/errors.ts';
import { outboxMessages } from './messages.ts';
import type { QueuedFind } from './queued-find.ts';

/** Why a failed find has not been sent. */
export function troubleText({ deleted, clashes, refusal }: QueuedFind, language: Language): string {
  const t = outboxMessages[language];
  if (deleted) return t.deletionFailed;
  if (refusal === 'observation_deleted') return t.deletedElsewhere;
  if (refusal === 'not_found') return t.unknownThere;
  if (refusal === 'photo_missing') return t.photoLost;
  if (refusal) return codeText(refusal, language);
  return clashes.length > 0 ? t.conflict : t.gaveUp;
}
