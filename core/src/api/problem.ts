import * as v from 'valibot';
import { type ErrorCode, errorCatalogue, isErrorCode } from './errors.ts';

export const ProblemBody = v.object({
  title: v.string(),
  status: v.number(),
  code: v.string(),
  field: v.optional(v.string()),
  errors: v.optional(v.array(v.object({ field: v.optional(v.string()), code: v.string() }))),
});
export type ProblemBody = v.InferOutput<typeof ProblemBody>;

export interface FieldError {
  code: ErrorCode;
  field?: string;
}

/** A refusal with a stable code. The server throws it, and the client throws it again. */
export class Problem extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly field: string | undefined;
  /** Every fault of the request; the first is also in `code` and `field`. */
  readonly errors: FieldError[];

  constructor(code: ErrorCode, field?: string, further: FieldError[] = []) {
    super(errorCatalogue[code].en);
    this.code = code;
    this.status = errorCatalogue[code].status;
    this.field = field;
    this.errors = [{ code, field }, ...further];
  }

  toBody(): ProblemBody {
    const { message: title, status, code, field, errors } = this;
    return { title, status, code, field, errors: field ? errors : undefined };
  }
}

/** Schemas give an error code as an issue's message; an issue without one gets a general code. */
export function issueCode(issue: v.BaseIssue<unknown>): ErrorCode {
  if (isErrorCode(issue.message)) return issue.message;
  return issue.input === undefined ? 'required' : 'invalid_value';
}

const MAX_REPORTED_ERRORS = 20;

export function validate<Schema extends v.GenericSchema>(schema: Schema, input: unknown): v.InferOutput<Schema> {
  const result = v.safeParse(schema, input, { abortPipeEarly: true });
  if (result.success) return result.output;
  const toFieldError = (issue: v.BaseIssue<unknown>) => ({
    code: issueCode(issue),
    field: v.getDotPath(issue) ?? undefined,
  });
  const { code, field } = toFieldError(result.issues[0]);
  throw new Problem(code, field, result.issues.slice(1, MAX_REPORTED_ERRORS).map(toFieldError));
}
