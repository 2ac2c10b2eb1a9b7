import { createSessionKeeper } from "../../src/services/session";
import { afterwards } from "./cleanUp";

/** The session of a newly launched app, with no screens. `state` is what it last reported. */
export async function launchSession({ device, server }) {
  const session = createSessionKeeper(device, (state) => (session.state = state));
  afterwards(session.close);

  session.signInAs = async (email) => {
    await session.requestCode(email);
    await session.signIn(email, server.lastCodeFor(email));
    return session.state.account;
  };

  await session.restore();
  return session;
}
