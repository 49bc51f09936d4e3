import { accountsErrors } from '../accounts/errors.ts';
import { areasErrors } from '../areas/errors.ts';
import { atlasErrors } from '../atlas/errors.ts';
import { exportsErrors } from '../exports/errors.ts';
import { hidingErrors } from '../hiding/errors.ts';
import { identificationErrors } from '../identification/errors.ts';
import type { Localized } from '../language.ts';
import { moderationErrors } from '../moderation/errors.ts';
import { nearbyErrors } from '../nearby/errors.ts';
import { observationsErrors } from '../observations/errors.ts';
import { operationsErrors } from '../operations/errors.ts';
import { photosErrors } from '../photos/errors.ts';
import { profileErrors } from '../profile/errors.ts';
import { recognitionErrors } from '../recognition/errors.ts';
import { reviewErrors } from '../review/errors.ts';
import { requestErrors } from './request-errors.ts';

/** Every error code, with its HTTP status and its text in each language. Codes never change. */
export const errorCatalogue = {
  ...requestErrors,
  ...accountsErrors,
  ...observationsErrors,
  ...photosErrors,
  ...areasErrors,
  ...atlasErrors,
  ...nearbyErrors,
  ...identificationErrors,
  ...moderationErrors,
  ...reviewErrors,
  ...hidingErrors,
  ...recognitionErrors,
  ...exportsErrors,
  ...profileErrors,
  ...operationsErrors,
} satisfies Record<string, Localized & { status: number }>;

export type ErrorCode = keyof typeof errorCatalogue;

export const isErrorCode = (code: unknown): code is ErrorCode =>
  typeof code === 'string' && Object.hasOwn(errorCatalogue, code);
