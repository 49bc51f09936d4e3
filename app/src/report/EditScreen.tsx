import { Problem } from '@feltbog/core/api/problem';
import type { ExactObservation } from '@feltbog/core/observations/observation';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useUser } from '../accounts/session.ts';
import { Screen } from '../design/Screen.tsx';
import { Failure, QueryView } from '../design/states.tsx';
import { useMessages } from '../language/messages.ts';
import { useFind } from '../observations/use-find.ts';
import { outbox } from '../outbox/current-outbox.ts';
import { type FindFields, fieldsOf } from '../outbox/find-fields.ts';
import { draftOf } from './draft.ts';
import { FindForm } from './FindForm.tsx';
import { reportMessages } from './messages.ts';

function EditForm({ title, find }: { title: string; find: ExactObservation }) {
  // Changes are counted from what the form opened with, whatever arrives from the server meanwhile.
  const [shown] = useState(find);

  async function save(fields: FindFields) {
    await outbox().edit(shown, fields);
    router.dismissTo(`/observations/${shown.id}`);
  }

  return (
    <FindForm
      title={title}
      findId={shown.id}
      asksForHelp={!shown.species}
      initial={draftOf(fieldsOf(shown))}
      onSave={save}
    />
  );
}

export function EditScreen() {
  const title = useMessages(reportMessages).edit;
  const query = useFind(useLocalSearchParams<{ id: string }>().id);
  const user = useUser();
  if (query.data?.view === 'exact' && query.data.ownerId === user?.id)
    return <EditForm title={title} find={query.data} />;
  return (
    <Screen title={title}>
      <QueryView query={query}>{() => <Failure error={new Problem('not_owner')} onRetry={query.refetch} />}</QueryView>
    </Screen>
  );
}
