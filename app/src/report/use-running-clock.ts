import { useEffect, useEffectEvent, useRef } from 'react';
import type { DraftForm } from './draft.ts';

const TICK_MS = 20_000;

/** Keeps the date at "now" while `running`, since a form may stand open for long between two finds. */
export function useRunningClock({ getValues, setValue }: DraftForm, running: boolean) {
  const lastSet = useRef(getValues('observedAt'));
  const isUntouched = () => getValues('observedAt') === lastSet.current;
  const tick = useEffectEvent(() => {
    if (!isUntouched()) return;
    lastSet.current = new Date().toISOString();
    setValue('observedAt', lastSet.current);
  });
  useEffect(() => {
    if (!running) return;
    const timer = setInterval(() => tick(), TICK_MS);
    return () => {
      clearInterval(timer);
      tick();
    };
  }, [running]);
  return { isUntouched };
}
