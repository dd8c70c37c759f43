const ERRORS = {
  invalid_request: [400, 'The request does not match the schema.'],
  email_rejected: [400, 'The SMTP server rejected the recipient address.'],
  invalid_code: [401, 'The code is wrong, expired or already used.'],
  invalid_token: [401, 'The bearer token is missing, unknown or expired.'],
  not_found: [404, 'The route does not exist.'],
  no_answer: [422, 'The passages do not answer the question.'],
  scholar_required: [422, 'The question asks for a ruling.'],
  rate_limited: [429, 'A rate limit was exceeded; see the Retry-After header.'],
  internal_error: [500, 'The server failed to handle the request.'],
  model_failed: [502, 'The model request failed.'],
  model_refused: [502, 'The model refused the request.'],
  model_output_invalid: [502, 'The model output failed validation.'],
  database_unavailable: [503, 'PostgreSQL is unavailable; retry later.'],
  mail_unavailable: [503, 'The SMTP server is unavailable; retry later.'],
  model_timeout: [504, 'The model did not reply before the timeout.'],
} as const;

export type ErrorCode = keyof typeof ERRORS;

export const ERROR_CODES = Object.keys(ERRORS) as ErrorCode[];

/** An expected failure. Its message is fixed per `code`, so it never contains request data. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly statusCode: number;
  readonly retryAfterSeconds?: number;

  constructor(code: ErrorCode, options: ErrorOptions & { retryAfterSeconds?: number } = {}) {
    const [statusCode, message] = ERRORS[code];
    super(message, options);
    this.code = code;
    this.statusCode = statusCode;
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}
