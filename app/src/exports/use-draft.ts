import { useState } from 'react';

/** What is being typed into a field, which may not be a value yet. It follows the value when that changes. */
export function useDraft(value: string) {
  const [draft, setDraft] = useState(value);
  const [followed, setFollowed] = useState(value);
  if (followed !== value) {
    setFollowed(value);
    setDraft(value);
  }
  return [draft, setDraft] as const;
}
