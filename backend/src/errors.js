/** A failure whose status, message and details the client may see. */
export class ApiError extends Error {
  constructor(status, message, details = {}) {
    super(message);
    this.status = status;
    this.details = details;
  }
}

export class LimitError extends ApiError {
  constructor(message, waitMs) {
    super(429, message, { retryAfterSeconds: Math.max(1, Math.ceil(waitMs / 1000)) });
  }
}

/**
 * The database, the mail server or the model failed. `reason` is logged, so it never quotes that
 * service's own reply, which may repeat an email address or a user's words.
 */
export class OutageError extends ApiError {
  constructor(status, message, reason) {
    super(status, message);
    this.reason = reason;
  }
}
