import { createHmac } from "node:crypto";
import { rateLimit } from "express-rate-limit";
import { LimitError } from "../../errors.js";
import { addMs, MINUTE_MS } from "../../time.js";

// Generous, because a mobile network or an office puts many people behind one address.
const CALLS_PER_ADDRESS = 300;
const WINDOW_MS = 15 * MINUTE_MS;

function refuseToUncount() {
  throw new Error("A counted sign-in call cannot be taken back.");
}

/** Middleware that limits an IP address's sign-in calls, over every server that shares `store`. */
export function createAddressLimiter({ store, codeSecret, now }) {
  // Keyed, because a plain hash of an IP address is undone by trying them all.
  const hashAddress = (address) => createHmac("sha256", codeSecret).update(address).digest("hex");

  async function increment(address) {
    const time = now();
    const { calls, resetsAt } = await store.countCall({
      addressHash: hashAddress(address),
      time,
      resetsAt: addMs(time, WINDOW_MS),
    });
    return { totalHits: calls, resetTime: resetsAt };
  }

  function refuseAddress(request, response, next) {
    const waitMs = request.rateLimit.resetTime - now();
    next(new LimitError("Too many sign-in attempts from this network.", waitMs));
  }

  return rateLimit({
    limit: CALLS_PER_ADDRESS,
    windowMs: WINDOW_MS,
    legacyHeaders: false,
    handler: refuseAddress,
    // The library requires all three, but with these options it calls only the first.
    store: { increment, decrement: refuseToUncount, resetKey: refuseToUncount },
  });
}
