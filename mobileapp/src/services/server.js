const DEFAULT_TIMEOUT_MS = 10_000;

const KINDS_BY_STATUS = { 400: "rejected", 401: "unauthorised", 413: "rejected" };

/**
 * `kind` is one of:
 * - "unavailable": no answer in time, no network, or a fault on the server. Worth another try.
 * - "unauthorised": a wrong code, or a token that is no longer valid.
 * - "limited": too many calls. `retryAfterSeconds` says how long to wait.
 * - "rejected": the server will not take this request. `field` may name the cause.
 */
export class ServerError extends Error {
  constructor(response) {
    const { field, retryAfterSeconds } = response?.data ?? {};
    const kind = retryAfterSeconds
      ? "limited"
      : (KINDS_BY_STATUS[response?.status] ?? "unavailable");
    super(`The call to the server failed: ${kind}`);
    this.kind = kind;
    this.field = field;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** Gives the answer's body, or throws a ServerError. `request` is an axios config plus `token`. */
export async function callServer(http, { token, ...request }) {
  try {
    const response = await http.request({
      method: "post",
      timeout: DEFAULT_TIMEOUT_MS,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      ...request,
    });
    return response.data;
  } catch (error) {
    throw new ServerError(error.response);
  }
}
