import { z } from "zod";

/** Every refusal that the server can give, with its HTTP status. */
export const ERROR_STATUS = {
  invalid: 400,
  unauthenticated: 401,
  "code-invalid": 401,
  "account-deleted": 401,
  forbidden: 403,
  unverified: 403,
  "not-found": 404,
  "limit-reached": 409,
  "already-open": 409,
  "no-vets": 409,
  "already-taken": 409,
  "already-cancelled": 409,
  "already-expired": 409,
  "vet-busy": 409,
  "too-late": 409,
  "went-back": 409,
  deleted: 410,
  "too-large": 413,
  "update-required": 426,
  "too-fast": 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorBodySchema = z.object({
  error: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  /** Fit to show to the user. */
  message: z.string(),
  field: z.string().optional(),
});

export type ErrorBody = z.output<typeof errorBodySchema>;

/** A request that is turned down on purpose. The server throws it, and the app's HTTP client throws it again. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }

  get body(): ErrorBody {
    return { error: this.code, message: this.message, field: this.field };
  }
}

export function isRefusal(error: unknown, ...codes: [ErrorCode, ...ErrorCode[]]): error is Refusal {
  return error instanceof Refusal && codes.includes(error.code);
}
