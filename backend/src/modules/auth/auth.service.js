import { createHash, createHmac, randomBytes, randomInt } from "node:crypto";
import { ApiError, LimitError, OutageError } from "../../errors.js";
import { addMs, DAY_MS, MINUTE_MS, SECOND_MS } from "../../time.js";

export const CODE_LIFE_MINUTES = 10;
const TRIES_PER_CODE = 5;
const RESEND_WAIT_MS = 30 * SECOND_MS;
const CODES_PER_DAY = 10;
// Long, because only the coach needs the server: a daily user may not call it for months.
const SESSION_IDLE_MS = 365 * DAY_MS;

const hashToken = (token) => createHash("sha256").update(token).digest("hex");

export function createAuthService({ store, mailer, codeSecret, now }) {
  // Keyed, because a plain hash of six digits is undone by trying all million.
  const hashCode = (email, code) =>
    createHmac("sha256", codeSecret).update(`${email} ${code}`).digest("hex");

  async function explainRefusal(email, time) {
    // Null when a sign-in has cleared the limits since the refusal.
    const limits = await store.findCodeLimits(email);
    const resendWaitMs = limits ? limits.resendAt - time : 0;
    if (limits?.sentCount >= CODES_PER_DAY) {
      const waitMs = Math.max(limits.countResetsAt - time, resendWaitMs);
      return new LimitError("Too many codes were sent to this email today.", waitMs);
    }
    return new LimitError("A code was sent a moment ago.", resendWaitMs);
  }

  async function sendCode(email) {
    const time = now();
    const resendAt = addMs(time, RESEND_WAIT_MS);
    const maySend = await store.spendMail({
      email,
      time,
      resendAt,
      countResetsAt: addMs(time, DAY_MS),
      limit: CODES_PER_DAY,
    });
    if (!maySend) throw await explainRefusal(email, time);

    const code = String(randomInt(1_000_000)).padStart(6, "0");
    try {
      await mailer.sendCode(email, code);
    } catch (error) {
      // An outage must not use up someone's codes.
      await store.refundMail({ email, time, resendAt });
      const reason = `mail: ${error.code ?? error.name}`;
      throw new OutageError(503, "The code could not be sent. Try again shortly.", reason);
    }

    // Saved last, so that a code that was not mailed replaces nothing and brings no new tries.
    const expiresAt = addMs(time, CODE_LIFE_MINUTES * MINUTE_MS);
    await store.saveCode({ email, codeHash: hashCode(email, code), expiresAt });
  }

  async function signIn(email, code) {
    const time = now();
    const refusal = new ApiError(401, "The code is wrong or has expired.");
    // The try is counted before the code is compared, so parallel guesses cannot outrun the count.
    const mayTry = await store.spendTry({ email, time, limit: TRIES_PER_CODE });
    if (!mayTry) throw refusal;

    const token = randomBytes(32).toString("base64url");
    const user = await store.exchangeCodeForSession({
      email,
      codeHash: hashCode(email, code),
      tokenHash: hashToken(token),
      time,
      expiresAt: addMs(time, SESSION_IDLE_MS),
    });
    if (!user) throw refusal;
    return { token, user };
  }

  /** Gives the id of the token's account, or null. */
  function resumeSession(token) {
    const time = now();
    const expiresAt = addMs(time, SESSION_IDLE_MS);
    return store.extendSession({ tokenHash: hashToken(token), time, expiresAt });
  }

  const signOut = (token) => store.removeSession(hashToken(token));

  return { sendCode, signIn, resumeSession, signOut };
}
