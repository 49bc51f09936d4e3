import { create } from 'zustand';
import { Button } from '../design/Button.tsx';
import { Notice } from '../design/Notice.tsx';
import { restartApp } from '../device/installed-app';
import { defineMessages, useMessages } from '../language/messages.ts';

const messages = defineMessages({
  en: { ready: 'A new version of Feltbog is ready. Your finds and drafts are kept.', restart: 'Use it now' },
  da: { ready: 'En ny version af Feltbog er klar. Dine fund og kladder bevares.', restart: 'Tag den i brug' },
});

const useHasNewVersion = create(() => false);

export const announceNewVersion = () => useHasNewVersion.setState(true);

export function NewVersionNotice() {
  const t = useMessages(messages);
  if (!useHasNewVersion()) return null;
  return (
    <Notice text={t.ready}>
      <Button kind="plain" label={t.restart} onPress={restartApp} />
    </Notice>
  );
}
