import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { Button } from '../design/Button.tsx';
import { useMessages } from '../language/messages.ts';
import { type Flaggable, FlagSheet } from './FlagSheet.tsx';
import { moderationMessages } from './messages.ts';

export function FlagButton(content: Flaggable) {
  const t = useMessages(moderationMessages);
  const [open, setOpen] = useState(false);
  const look = content.entryId ? { label: t.flag } : { label: t.flagFind, icon: Flag };
  return (
    <>
      <Button kind="plain" {...look} onPress={() => setOpen(true)} />
      {open && <FlagSheet {...content} onClose={() => setOpen(false)} />}
    </>
  );
}
