import { Problem } from '@feltbog/core/api/problem';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { Button } from '../design/Button.tsx';
import { Column, Row } from '../design/layout.tsx';
import { Notice } from '../design/Notice.tsx';
import { pickPhotos } from '../device/camera';
import type { PhotoSource } from '../device/camera-types.ts';
import { newId } from '../device/ids.ts';
import { codeText } from '../language/errors.ts';
import { useLanguage, useMessages } from '../language/messages.ts';
import { outbox } from '../outbox/current-outbox.ts';
import { noteCameraFind } from '../report/pending-photos.ts';
import { photoMessages } from './messages.ts';
import { bestOrigin, type PhotoOrigin, photoOrigin } from './photo-origin.ts';

interface Props {
  findId: string;
  /** How many more photos the find can take. */
  room: number;
  /** The photos are in the device's own storage by now. Only those from the library have an origin. */
  onAdd(photoIds: string[], origin?: PhotoOrigin): void;
  onBusyChange?(busy: boolean): void;
}

export function AddPhotos({ findId, room, onAdd, onBusyChange }: Props) {
  const t = useMessages(photoMessages);
  const language = useLanguage();
  const [working, setWorking] = useState<PhotoSource>();
  const [trouble, setTrouble] = useState<string>();

  async function add(source: PhotoSource) {
    // Not awaited, since a browser opens its picker only straight after the tap.
    void noteCameraFind(source === 'camera' ? findId : undefined);
    const picked = await pickPhotos(source, room).catch(() => 'denied' as const);
    if (picked === 'denied') return setTrouble(t.cameraDenied);
    setTrouble(picked.length > room ? codeText('too_many_photos', language) : undefined);
    setWorking(source);
    onBusyChange?.(true);
    const ids: string[] = [];
    const origins: PhotoOrigin[] = [];
    for (const photo of picked.slice(0, room)) {
      try {
        const id = newId();
        await outbox().addPhoto(id, await photo.toJpeg());
        ids.push(id);
        if (source === 'library') origins.push(photoOrigin(await photo.readTags().catch(() => ({}))));
      } catch (error) {
        setTrouble(error instanceof Problem ? codeText(error.code, language) : t.storageFull);
      }
    }
    if (ids.length > 0) onAdd(ids, bestOrigin(origins));
    setWorking(undefined);
    onBusyChange?.(false);
  }

  return (
    <Column gap="s">
      {room > 0 && (
        <Row wrap>
          <Button
            grow
            label={t.camera}
            icon={Camera}
            disabled={Boolean(working)}
            busy={working === 'camera'}
            onPress={() => add('camera')}
          />
          <Button
            grow
            label={t.library}
            icon={Images}
            disabled={Boolean(working)}
            busy={working === 'library'}
            onPress={() => add('library')}
          />
        </Row>
      )}
      {trouble ? <Notice tone="danger" text={trouble} /> : null}
    </Column>
  );
}
