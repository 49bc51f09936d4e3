import { accountErrors } from '../accounts/errors.ts';
import type { Localized } from '../language.ts';
import { observationErrors } from '../observations/errors.ts';
import { photoErrors } from '../photos/errors.ts';
import { requestErrors } from './request-errors.ts';

/** Every error code, with its HTTP status and its text in each language. Codes never change. */
export const errorCatalogue = {
  ...requestErrors,
  ...accountErrors,
  ...observationErrors,
  ...photoErrors,
} satisfies Record<string, Localized & { status: number }>;

export type ErrorCode = keyof typeof errorCatalogue;

export const isErrorCode = (code: unknown): code is ErrorCode =>
  typeof code === 'string' && Object.hasOwn(errorCatalogue, code);
