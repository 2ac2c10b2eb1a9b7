import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { readSettings } from "../src/config/settings.js";

const REQUIRED = {
  DATABASE_URL: "postgres://daykeel:password@localhost/daykeel",
  SMTP_URL: "smtps://user:password@smtp.example.com",
  MAIL_FROM: "Daykeel <hi@example.com>",
  CODE_SECRET: "0123456789abcdef0123456789abcdef",
};
const MODEL = { COACH_MODEL_URL: "http://localhost:8080/v1", COACH_MODEL_NAME: "coach" };

describe("The settings", () => {
  it("default to port 4000, no proxy and no model", () => {
    const { port, trustProxy, model } = readSettings(REQUIRED);
    assert.deepEqual({ port, trustProxy, model }, { port: 4000, trustProxy: 0, model: null });
  });

  it("count a blank variable as not set", () => {
    const blanks = { PORT: "", TRUST_PROXY: " ", COACH_MODEL_URL: "" };
    assert.deepEqual(readSettings({ ...REQUIRED, ...blanks }), readSettings(REQUIRED));
  });

  it("name every missing variable at once", () => {
    assert.throws(
      () => readSettings({}),
      /DATABASE_URL.*SMTP_URL.*MAIL_FROM.*CODE_SECRET is not set/,
    );
  });

  it("need a model's name with its address", () => {
    assert.throws(
      () => readSettings({ ...REQUIRED, ...MODEL, COACH_MODEL_NAME: "" }),
      /COACH_MODEL_NAME is not set/,
    );
  });

  it("drop a slash from the end of the model's address", () => {
    const { model } = readSettings({
      ...REQUIRED,
      ...MODEL,
      COACH_MODEL_URL: "http://gpu:8080/v1/",
    });
    assert.equal(model.baseUrl, "http://gpu:8080/v1");
  });

  const mistakes = {
    DATABASE_URL: "localhost:5432",
    SMTP_URL: "smtp.example.com",
    MAIL_FROM: "Daykeel",
    CODE_SECRET: "secret",
    PORT: "eighty",
    TRUST_PROXY: "true",
    COACH_MODEL_URL: "http://localhost:8080/v1/chat/completions",
  };
  for (const [name, value] of Object.entries(mistakes)) {
    it(`say what ${name} must be when it is "${value}"`, () => {
      assert.throws(
        () => readSettings({ ...REQUIRED, ...MODEL, [name]: value }),
        new RegExp(`${name} must be`),
      );
    });
  }
});
