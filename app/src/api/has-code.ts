import type { ErrorCode } from '@feltbog/core/api/errors';
import { Problem } from '@feltbog/core/api/problem';

export const hasCode = (error: unknown, ...codes: ErrorCode[]) =>
  error instanceof Problem && codes.includes(error.code);
