import { apiErrorSchema, type ApiErrorBody, type ErrorCode } from '@roomtide/core/contract';
import { AxiosError } from 'axios';

/** A failed request. Its message can be shown as it is. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  /** Null when no answer came. */
  readonly status: number | null;
  readonly code: string;
  readonly fields: Record<string, string>;

  constructor(status: number | null, { code, message, fields = {} }: ApiErrorBody) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
  }
}

const TIMEOUT = { code: 'timeout', message: 'Roomtide took too long to answer. Try again.' };
const OFFLINE = {
  code: 'offline',
  message: 'You’re offline. Check your connection and try again.',
};
const UNAVAILABLE = {
  code: 'unavailable',
  message: 'Roomtide isn’t answering just now. Try again in a moment.',
};

export function toApiError({ code, response }: AxiosError): ApiError {
  if (!response) return new ApiError(null, code === AxiosError.ETIMEDOUT ? TIMEOUT : OFFLINE);
  // A proxy in front of the server answers in a format of its own.
  return new ApiError(response.status, apiErrorSchema.safeParse(response.data).data ?? UNAVAILABLE);
}

export function hasErrorCode(
  error: unknown,
  code: ErrorCode | 'offline' | 'timeout',
): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
