import { useEffect, useEffectEvent, useState } from 'react';

const PAUSE_MS = 250;

/** For what is typed or dragged: it shows at once, and is passed to `commit` when the hand comes to rest. */
export function useSettling<Value>(value: Value, commit: (value: Value) => void): [Value, (value: Value) => void] {
  const [draft, setDraft] = useState<Value>();
  const onRest = useEffectEvent(commit);
  if (draft !== undefined && draft === value) setDraft(undefined);
  useEffect(() => {
    if (draft === undefined) return;
    const timer = setTimeout(() => onRest(draft), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [draft]);
  return [draft ?? value, setDraft];
}
