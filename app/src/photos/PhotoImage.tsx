import { routeUrl } from '@feltbog/core/api/url';
import { photosApi } from '@feltbog/core/photos/api';
import type { PhotoSize } from '@feltbog/core/photos/photo';
import { Image, type ImageStyle } from 'expo-image';
import { useEffect, useState } from 'react';
import { authHeaders } from '../api/client.ts';
import { useIsOnline } from '../api/queries.ts';
import { serverAddress } from '../api/server-address.ts';
import { radius, useColors } from '../design/theme.ts';
import { storage } from '../device/storage';
import { thumbnailId } from '../outbox/device-photos.ts';
import { useOutbox } from '../outbox/outbox-state.ts';

function serverSource(id: string, size: PhotoSize) {
  const headers = authHeaders();
  return {
    uri: serverAddress() + routeUrl(photosApi.image, { params: { id }, query: { size } }),
    headers: headers.authorization ? headers : undefined,
  };
}

interface Props {
  id: string;
  size: PhotoSize;
  /** Empty where the text beside it says all. */
  label: string;
  contain?: boolean;
  style: ImageStyle;
}

async function sourcesOf(id: string, size: PhotoSize, isSent: boolean) {
  const [photo, thumbnail] = await Promise.all([storage.photoUri(id), storage.photoUri(thumbnailId(id))]);
  const server = serverSource(id, size);
  if (size !== 'thumb') return [photo, server, thumbnail].filter(Boolean);
  return (isSent ? [thumbnail, server, photo] : [photo, thumbnail, server]).filter(Boolean);
}

/** A find's photo: from the device while it is held there, otherwise from the server, and failing that its thumbnail. */
export function PhotoImage({ id, size, label, contain, style }: Props) {
  const [untried, setUntried] = useState<{ id: string; sources: Awaited<ReturnType<typeof sourcesOf>> }>();
  const isSent = useOutbox(({ sent }) => sent.some(({ find }) => find.photoIds.includes(id)));
  const isOnline = useIsOnline();
  // biome-ignore lint/correctness/useExhaustiveDependencies: what failed without signal is tried again with it
  useEffect(
    () => void sourcesOf(id, size, isSent).then((sources) => setUntried({ id, sources })),
    [id, size, isSent, isOnline],
  );
  return (
    <Image
      source={untried?.id === id ? untried.sources[0] : null}
      onError={() => setUntried((current) => current && { ...current, sources: current.sources.slice(1) })}
      accessibilityLabel={label}
      contentFit={contain ? 'contain' : 'cover'}
      style={[{ borderRadius: radius.panel, backgroundColor: useColors().band }, style]}
    />
  );
}
