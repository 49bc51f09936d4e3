import { routeUrl } from '@feltbog/core/api/url';
import { photosApi } from '@feltbog/core/photos/api';
import type { PhotoSize } from '@feltbog/core/photos/photo';
import { Image, type ImageStyle } from 'expo-image';
import { useEffect, useState } from 'react';
import { authHeaders } from '../api/client.ts';
import { serverAddress } from '../api/server-address.ts';
import { radius, useColors } from '../design/theme.ts';
import { storage } from '../device/storage';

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

/** A find's photo: from the device while it is held there, otherwise from the server. */
export function PhotoImage({ id, size, label, contain, style }: Props) {
  const [onDevice, setOnDevice] = useState<{ id: string; uri?: string }>();
  useEffect(() => void storage.photoUri(id).then((uri) => setOnDevice({ id, uri })), [id]);
  return (
    <Image
      source={onDevice?.id === id ? (onDevice.uri ?? serverSource(id, size)) : null}
      onError={() => setOnDevice((current) => (current?.uri ? { id } : current))}
      accessibilityLabel={label}
      contentFit={contain ? 'contain' : 'cover'}
      style={[{ borderRadius: radius.panel, backgroundColor: useColors().band }, style]}
    />
  );
}
