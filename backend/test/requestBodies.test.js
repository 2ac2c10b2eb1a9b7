import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { startApi } from "./support/api.js";
import { EMAIL, MESSAGE } from "./support/client.js";

describe("An email as people type it", () => {
  const spellings = {
    capitals: "Ada@Example.COM",
    "spaces around it": " ada@example.com \n",
    "a space after the full stop": "ada@example. com",
    "invisible characters from a paste": "\u202aada@example.com\u202c\u00a0",
    "full-width characters": "ａｄａ＠ｅｘａｍｐｌｅ．ｃｏｍ",
  };
  for (const [kind, spelling] of Object.entries(spellings)) {
    it(`signs in to the plain address when it has ${kind}`, async (context) => {
      const api = await startApi(context);
      await api.requestCode(spelling).expect(200);
      const { body } = await api.verify(api.mail.lastCodeFor(EMAIL), spelling).expect(200);
      assert.equal(body.user.email, EMAIL);
    });
  }

  const addresses = {
    "an apostrophe and a plus sign": "d.o'brien+sleep@mail.example.com",
    "an ampersand": "r&d@example.com",
    "every other sign that mail allows": "a!#$%*/=?^_`{|}~-z@example.com",
    "an umlaut in its domain": "anna@müller.example",
    "a domain in another script": "ivan@пример.испытание",
  };
  for (const [kind, email] of Object.entries(addresses)) {
    it(`is the mail's only recipient when it has ${kind}`, async (context) => {
      const api = await startApi(context);
      await api.requestCode(email).expect(200);
      assert.deepEqual(api.mail.messages[0].to, [email]);
    });
  }

  const twins = {
    "a straight or a curly apostrophe": ["o'brien@example.com", "O’Brien@example.com"],
    "its domain in letters or in Punycode": ["anna@müller.example", "anna@xn--mller-kva.example"],
    "an umlaut as one character or two": ["anna@müller.example", "anna@mu\u0308ller.example"],
  };
  for (const [kind, [email, twin]] of Object.entries(twins)) {
    it(`has one account with ${kind}`, async (context) => {
      const api = await startApi(context);
      const { user } = await api.signIn(email);
      await api.requestCode(twin).expect(200);
      const { body } = await api.verify(api.mail.lastCodeFor(email), twin).expect(200);
      assert.deepEqual(body.user, user);
    });
  }

  const faults = {
    "is empty": "",
    "has no domain": "ada@",
    "has no ending to its domain": "ada@example",
    "has a comma for a full stop": "ada@example,com",
    "has two full stops in a row": "ada..l@example.com",
    "has a path after its domain": "ada@example.com/inbox",
    "has a domain in broken Punycode": "ada@xn--a.example",
    "has an IP address for a domain": "ada@192.0.2.10",
    "is not text": 7,
    "is two names at one domain": "grace,ada@example.com",
    "has a display name": "Grace <ada@example.com>",
    "has a mail header inside it": "ada\r\nBcc: grace@example.com",
    "is two addresses": "ada@example.com, grace@example.com",
    "has a mail header after it": "ada@example.com\r\nBcc: grace@example.com",
    "is too long to deliver": `${"a".repeat(250)}@example.com`,
  };
  for (const [fault, email] of Object.entries(faults)) {
    it(`is refused by name when it ${fault}`, async (context) => {
      const api = await startApi(context);
      const { body } = await api.requestCode(email).expect(400);
      assert.equal(body.field, "email");
    });
  }
});

describe("A code as people paste it", () => {
  it("works with spaces in and around it", async (context) => {
    const api = await startApi(context);
    const code = await api.receiveCode();
    await api.verify(` ${code.slice(0, 3)} ${code.slice(3)}\n`).expect(200);
  });

  it("is refused by name when a digit is missing", async (context) => {
    const api = await startApi(context);
    await api
      .verify("12345")
      .expect(400, { field: "code", message: "code: Enter the six digits from the email" });
  });
});

describe("A coach message", () => {
  const [day] = MESSAGE.scores;
  const faults = [
    ["only spaces", "text", { text: "  " }],
    ["1,001 characters", "text", { text: "a".repeat(1001) }],
    ["15 scores", "scores", { scores: Array(15).fill(day) }],
    ["a score over 100", "scores.0.sleep", { scores: [{ ...day, sleep: 101 }] }],
    ["words for a date", "scores.0.date", { scores: [{ ...day, date: "yesterday" }] }],
    ["an unknown chronotype", "chronotype", { chronotype: "Wolf" }],
    ["negative social jetlag", "socialJetlagHours", { socialJetlagHours: -1 }],
    ["11 earlier messages", "history", { history: Array(11).fill({ role: "user", text: "Hi" }) }],
    ["an unknown speaker", "history.0.role", { history: [{ role: "system", text: "Hi" }] }],
    ["6 papers", "evidence", { evidence: Array(6).fill({ id: "windred-2024" }) }],
  ];
  for (const [fault, field, changes] of faults) {
    it(`with ${fault} is refused, naming ${field}`, async (context) => {
      const api = await startApi(context);
      const { token } = await api.signIn();
      const { body } = await api.ask(token, changes).expect(400);
      assert.equal(body.field, field);
    });
  }

  it("may come from an account without any data", async (context) => {
    const api = await startApi(context);
    const { token } = await api.signIn();
    await api
      .ask(token, { scores: [], chronotype: null, socialJetlagHours: null, evidence: [] })
      .expect(200);
  });
});

describe("Any request", () => {
  const bodies = {
    "broken JSON": ["json", '{"email":'],
    "a list": ["json", "[]"],
    "a form": ["form", "email=ada@example.com"],
  };
  for (const [kind, [type, content]] of Object.entries(bodies)) {
    it(`gets a 400 that names the body when that is ${kind}`, async (context) => {
      const { http } = await startApi(context);
      const { body } = await http.post("/auth/request").type(type).send(content).expect(400);
      assert.equal(body.field, "body");
    });
  }

  it("gets a 413 for a body over 64 KB", async (context) => {
    const api = await startApi(context);
    await api
      .requestCode("a".repeat(64 * 1024))
      .expect(413, { message: "The body is over 64 KB." });
  });

  it("gets a 404 in JSON for an unknown route", async (context) => {
    const { http } = await startApi(context);
    await http.get("/nowhere").expect(404, { message: "There is no such route." });
  });
});
