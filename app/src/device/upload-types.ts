import type { HttpRequest, Transport } from '@feltbog/core/api/client';

type Upload = NonNullable<HttpRequest['upload']>;

/** Posts a photo that `storage.readPhoto` gave. Rejects when no answer comes. */
export type SendPhoto = (request: {
  url: string;
  headers: Record<string, string>;
  upload: Upload;
  signal: AbortSignal;
  onProgress(): void;
}) => ReturnType<Transport>;

export function toFormData({ field, file, fields }: Upload) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append(field, file, 'photo.jpg');
  return form;
}
