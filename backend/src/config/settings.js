import { z } from "zod";

const needs = (what) => ({
  error: ({ input }) => (input === undefined ? `is not set: give ${what}` : `must be ${what}`),
});

const wholeNumber = (what, max) => z.coerce.number(needs(what)).int().min(0).max(max);

const portVariable = z.object({ PORT: wholeNumber("a port number", 65535).default(4000) });

const serverVariables = z.object({
  DATABASE_URL: z.string(needs("a postgres:// address")).regex(/^postgres(ql)?:\/\//),
  SMTP_URL: z.url({ protocol: /^smtps?$/, ...needs("an smtp:// or smtps:// address") }),
  MAIL_FROM: z.string(needs("a sender such as Daykeel <hello@example.com>")).includes("@"),
  CODE_SECRET: z.string(needs("32 or more random characters")).min(32),
  TRUST_PROXY: wholeNumber("the number of proxies in front of the server", 10).default(0),
});

const modelVariables = z.object({
  COACH_MODEL_URL: z
    .url({ protocol: /^https?$/, ...needs("an http(s) address that ends in /v1") })
    .regex(/\/v1\/?$/),
  COACH_MODEL_NAME: z.string(needs("the name of the model at COACH_MODEL_URL")),
  COACH_MODEL_KEY: z.string().optional(),
});

/** Throws an error that names each wrong variable. A blank one counts as not set. */
function readVariables(schema, environment) {
  const given = Object.keys(schema.shape).map((name) => [
    name,
    environment[name]?.trim() || undefined,
  ]);
  const { data, error } = schema.safeParse(Object.fromEntries(given));
  if (!error) return data;
  const problems = new Set(error.issues.map(({ path, message }) => `${path[0]} ${message}.`));
  throw new Error([...problems].join(" "));
}

export const readPort = (environment) => readVariables(portVariable, environment).PORT;

/** Null when no model is set. */
export function readModelSettings(environment) {
  if (!environment.COACH_MODEL_URL?.trim()) return null;
  const variables = readVariables(modelVariables, environment);
  return {
    baseUrl: variables.COACH_MODEL_URL.replace(/\/$/, ""),
    name: variables.COACH_MODEL_NAME,
    key: variables.COACH_MODEL_KEY,
  };
}

export function readSettings(environment) {
  const variables = readVariables(serverVariables, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    codeSecret: variables.CODE_SECRET,
    trustProxy: variables.TRUST_PROXY,
    port: readPort(environment),
    model: readModelSettings(environment),
  };
}
