import type { ErrorCode } from '@feltbog/core/api/errors';
import { Problem } from '@feltbog/core/api/problem';

export const hasCode = (error: unknown, code: ErrorCode) => error instanceof Problem && error.code === code;
