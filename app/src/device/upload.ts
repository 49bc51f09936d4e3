import { type File, UploadType } from 'expo-file-system';
import type { SendPhoto } from './upload-types.ts';

export const sendPhoto: SendPhoto = async ({ url, upload: { field, file, fields }, ...options }) => {
  const { status, body } = await (file as File).upload(url, {
    ...options,
    uploadType: UploadType.MULTIPART,
    fieldName: field,
    mimeType: 'image/jpeg',
    parameters: fields,
    // A background session would wait for a link instead of failing.
    sessionType: 'foreground',
  });
  return { status, text: body };
};
