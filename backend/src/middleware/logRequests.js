export function logRequests(logger) {
  return (request, response, next) => {
    const startedAt = Date.now();
    response.on("finish", () => {
      const entry = {
        method: request.method,
        // The route that matched, since the address as sent could hold anything.
        route: request.route?.path ?? "unknown",
        status: response.statusCode,
        durationMs: Date.now() - startedAt,
      };
      logger.info(entry, "Request");
    });
    next();
  };
}
