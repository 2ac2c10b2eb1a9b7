import { promisify } from "node:util";
import express from "express";
import { ApiError } from "../errors.js";

const MAX_BODY_KB = 64;
const parseJson = promisify(express.json({ limit: MAX_BODY_KB * 1024 }));

const badField = (field, problem) => new ApiError(400, `${field}: ${problem}`, { field });
const notJson = () => badField("body", "Send a JSON object in UTF-8, as application/json");

/** Replaces `request.body` with what the zod schema makes of the request's JSON. */
export function readBody(schema) {
  return async (request, response, next) => {
    try {
      await parseJson(request, response);
    } catch (error) {
      if (error.status === 413) throw new ApiError(413, `The body is over ${MAX_BODY_KB} KB.`);
      throw notJson();
    }
    if (request.body === undefined) throw notJson();

    const { data, error } = schema.safeParse(request.body);
    if (error) {
      const [{ path, message }] = error.issues;
      throw badField(path.join(".") || "body", message);
    }
    request.body = data;
    next();
  };
}
