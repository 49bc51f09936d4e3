import { MAX_PHOTOS } from '@feltbog/core/observations/fields';
import type { ExactObservation } from '@feltbog/core/observations/observation';
import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { ConfirmButton } from '../design/ConfirmButton.tsx';
import { Row, Section } from '../design/layout.tsx';
import { toastError } from '../language/errors.ts';
import { useMessages } from '../language/messages.ts';
import { outbox } from '../outbox/current-outbox.ts';
import { AddPhotos } from '../photos/AddPhotos.tsx';
import { observationMessages } from './messages.ts';

export function OwnerActions({ find }: { find: ExactObservation }) {
  const t = useMessages(observationMessages);
  const room = MAX_PHOTOS - find.photoIds.length;

  async function remove() {
    await outbox().remove(find);
    router.dismissTo('/observations');
  }

  return (
    <>
      {room > 0 && (
        <Section title={t.addPhotos}>
          <AddPhotos
            findId={find.id}
            room={room}
            onAdd={(ids) =>
              outbox()
                .edit(find, { photoIds: [...find.photoIds, ...ids] })
                .catch(toastError)
            }
          />
        </Section>
      )}
      <Row>
        <ConfirmButton
          kind="danger"
          label={t.delete}
          icon={Trash}
          question={t.deleteTitle}
          consequence={t.deleteText}
          onConfirm={() => remove().catch(toastError)}
        />
      </Row>
    </>
  );
}
