import type { SpeciesSummary } from '@feltbog/core/species/species';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { outbox } from '../outbox/current-outbox.ts';
import type { StoredDraft } from '../outbox/drafts.ts';
import { fieldsOf } from '../outbox/find-fields.ts';
import { draftOf, isBegun } from './draft.ts';

function isWorthKeeping({ shown, draft }: StoredDraft, presetSpecies?: SpeciesSummary) {
  if (shown) return JSON.stringify(draft) !== JSON.stringify(draftOf(fieldsOf(shown)));
  return isBegun(draft.species?.id === presetSpecies?.id ? { ...draft, species: null } : draft);
}

/** Writes the form to the device at each change. Gives the function that ends this and removes the draft. */
export function useDraftKeeping(stored: StoredDraft, presetSpecies?: SpeciesSummary): () => Promise<void> {
  const [{ drafts }] = useState(outbox);
  const isClosed = useRef(false);
  // A full device is reported by Save, which is when it matters.
  const remove = () => drafts.remove(stored.findId).catch(() => {});
  const write = useEffectEvent((content: string | false) => {
    if (!isClosed.current) void (content ? drafts.keep(JSON.parse(content)).catch(() => {}) : remove());
  });
  const content = isWorthKeeping(stored, presetSpecies) && JSON.stringify(stored);
  useEffect(() => write(content), [content]);

  return () => {
    isClosed.current = true;
    return remove();
  };
}
