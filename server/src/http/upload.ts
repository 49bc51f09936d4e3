import { Problem } from '@feltbog/core/api/problem';
import { MAX_PHOTO_BYTES } from '@feltbog/core/photos/photo';
import type { FastifyRequest } from 'fastify';

const limits = { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 5, fieldSize: 64 * 1024 };

/** The one file of a multipart form, and its text fields, in whatever order they come. */
export async function readUpload(request: FastifyRequest, fileField: string) {
  if (!request.isMultipart()) throw new Problem('unsupported_media_type');
  const fields = new Map<string, unknown>();
  let file: Buffer | undefined;
  try {
    for await (const part of request.parts({ limits })) {
      const value = part.type === 'file' ? await part.toBuffer() : part.value;
      if (part.fieldname === fileField && Buffer.isBuffer(value)) file = value;
      else fields.set(part.fieldname, value);
    }
  } catch (error) {
    const tooLarge = error instanceof request.server.multipartErrors.RequestFileTooLargeError;
    throw tooLarge ? new Problem('photo_too_large', fileField) : new Problem('malformed_request');
  }
  if (!file) throw new Problem('required', fileField);
  return { file, fields: Object.fromEntries(fields) };
}
