import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { MINUTE_MS } from "../src/time.js";
import { describeOnEachStore, startApi } from "./support/api.js";

const callFrom = (api, forwardedFor) => api.verify("000000").set("X-Forwarded-For", forwardedFor);

async function make300Calls(api, forwardedFor = "192.0.2.1") {
  for (let call = 0; call < 300; call += 1) await callFrom(api, forwardedFor).expect(401);
}

describeOnEachStore("The limit on an IP address", (onStore) => {
  it("refuses the 301st sign-in call and says how long to wait", async (context) => {
    const api = await startApi(context, onStore());
    await make300Calls(api);
    api.clock.advance(5 * MINUTE_MS);
    const { body } = await api.requestCode().expect("Retry-After", "600").expect(429);
    assert.equal(body.retryAfterSeconds, 600);
  });

  it("allows 300 more after 15 minutes", async (context) => {
    const api = await startApi(context, onStore());
    await make300Calls(api);
    api.clock.advance(15 * MINUTE_MS);
    await make300Calls(api);
    await api.requestCode().expect(429);
  });
});

describe("Telling IP addresses apart", () => {
  it("ignores X-Forwarded-For when there is no proxy", async (context) => {
    const api = await startApi(context);
    await make300Calls(api, "192.0.2.1");
    await callFrom(api, "192.0.2.2").expect(429);
  });

  it("counts each client apart behind a proxy", async (context) => {
    const api = await startApi(context, { trustProxy: 1 });
    await make300Calls(api, "192.0.2.1");
    await callFrom(api, "192.0.2.2").expect(401);
  });

  it("counts the address that the proxy saw, not one that the client claims", async (context) => {
    const api = await startApi(context, { trustProxy: 1 });
    await make300Calls(api, "192.0.2.1");
    await callFrom(api, "192.0.2.2, 192.0.2.1").expect(429);
  });

  it("counts an IPv6 subnet as one address", async (context) => {
    const api = await startApi(context, { trustProxy: 1 });
    await make300Calls(api, "2001:db8:0:1::1");
    await callFrom(api, "2001:db8:0:2::2").expect(429);
  });
});
