import { router } from 'expo-router';
import { useState } from 'react';
import { newId } from '../device/ids.ts';
import { useMessages } from '../language/messages.ts';
import { outbox } from '../outbox/current-outbox.ts';
import type { FindFields } from '../outbox/find-fields.ts';
import { emptyDraft } from './draft.ts';
import { FindForm } from './FindForm.tsx';
import { reportMessages } from './messages.ts';

export function ReportScreen({ asksForHelp = false }) {
  const t = useMessages(reportMessages);
  // Made with the form, so that a double tap on Save gives one find.
  const [id] = useState(newId);
  const [initial] = useState(emptyDraft);

  async function save(fields: FindFields) {
    await outbox().create(id, fields);
    router.replace(`/observations/${id}`);
  }

  return (
    <FindForm
      title={asksForHelp ? t.determination : t.report}
      findId={id}
      asksForHelp={asksForHelp}
      initial={initial}
      onSave={save}
    />
  );
}

export const DeterminationScreen = () => <ReportScreen asksForHelp />;
