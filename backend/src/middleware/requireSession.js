import { ApiError } from "../errors.js";

/** Lets only signed-in requests through, with `token` and `accountId` in `response.locals`. */
export function requireSession(auth) {
  return async (request, response, next) => {
    const token = request.get("Authorization")?.match(/^Bearer +(\S+)$/i)?.[1];
    const accountId = token && (await auth.resumeSession(token));
    if (!accountId) {
      response.set("WWW-Authenticate", "Bearer");
      throw new ApiError(401, "Sign in to continue.");
    }
    Object.assign(response.locals, { token, accountId });
    next();
  };
}
