import { ApiError, LimitError, OutageError } from "../errors.js";

export function refuseUnknownRoute() {
  throw new ApiError(404, "There is no such route.");
}

// An error's message may quote what a user sent, so only its kind and place are logged.
function withoutMessage(error) {
  const frames = String(error.stack).replace(error.message, "").split("\n").slice(1);
  return { kind: error.name, code: error.code, frames: frames.map((frame) => frame.trim()) };
}

export function answerErrors(logger) {
  // Express knows an error handler by its four parameters.
  return (error, request, response, _next) => {
    if (!(error instanceof ApiError)) {
      logger.error(withoutMessage(error), "Unexpected error");
      response.status(500).json({ message: "Something went wrong on the server." });
      return;
    }
    if (error instanceof OutageError) logger.error({ reason: error.reason }, error.message);
    if (error instanceof LimitError) response.set("Retry-After", error.details.retryAfterSeconds);
    response.status(error.status).json({ message: error.message, ...error.details });
  };
}
