import supertest from "supertest";

export const EMAIL = "ada@example.com";
export const OTHER_EMAIL = "grace@example.com";

export const MESSAGE = {
  text: "Why is my score low?",
  scores: [{ date: "2026-03-09", sleep: 41, meals: 67, activity: null, hrv: null, total: 54 }],
  chronotype: "Evening",
  socialJetlagHours: 2.5,
  history: [],
  evidence: [{ id: "windred-2024" }, { id: "phillips-2017" }],
};

/** Calls the API at `url` as the phone does, and reads its codes from `mail`. */
export function createClient(url, mail, headers = {}) {
  const http = supertest.agent(url).set(headers);
  const bearer = { type: "bearer" };

  const requestCode = (email = EMAIL) => http.post("/auth/request").send({ email });
  const verify = (code, email = EMAIL) => http.post("/auth/verify").send({ email, code });

  async function receiveCode(email = EMAIL) {
    await requestCode(email).expect(200);
    return mail.lastCodeFor(email);
  }

  async function signIn(email = EMAIL) {
    const { body } = await verify(await receiveCode(email), email).expect(200);
    return body;
  }

  return {
    http,
    requestCode,
    receiveCode,
    verify,
    signIn,
    signOut: (token) => http.post("/auth/sign-out").auth(token, bearer),
    deleteAccount: (token) => http.delete("/account").auth(token, bearer),
    ask: (token, changes) =>
      http
        .post("/coach/messages")
        .auth(token, bearer)
        .send({ ...MESSAGE, ...changes }),
  };
}

export const otherCodeThan = (code) => (code === "000000" ? "000001" : "000000");

export const inParallel = (count, call) =>
  Promise.all(Array.from({ length: count }, (unused, index) => call(index)));

/** Such as `{ 200: 30, 429: 10 }`. */
export function countStatuses(responses) {
  const counts = {};
  for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}
