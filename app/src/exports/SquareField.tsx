import { SquareCode } from '@feltbog/core/atlas/grid';
import { useState } from 'react';
import * as v from 'valibot';
import { TextField } from '../design/TextField.tsx';
import { useMessages } from '../language/messages.ts';
import { observationMessages } from '../observations/messages.ts';
import { useDraft } from './use-draft.ts';

export function SquareField({ value, onChange }: { value?: string; onChange(code: string | undefined): void }) {
  const [draft, setDraft] = useDraft(value ?? '');
  const [isTyping, setIsTyping] = useState(false);
  const isFaulty = draft.trim() !== '' && !v.safeParse(SquareCode, draft).success;

  function enter(text: string) {
    setDraft(text);
    const code = v.safeParse(SquareCode, text);
    if (code.success) onChange(code.output);
    else if (text.trim() === '') onChange(undefined);
  }

  return (
    <TextField
      label={useMessages(observationMessages).atlasSquare}
      placeholder="32U…"
      value={draft}
      error={isFaulty && !isTyping ? 'square_invalid' : undefined}
      onChangeText={enter}
      onFocus={() => setIsTyping(true)}
      onBlur={() => setIsTyping(false)}
      autoCapitalize="characters"
      autoCorrect={false}
    />
  );
}
