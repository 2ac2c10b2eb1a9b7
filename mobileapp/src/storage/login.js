const STORED_USER = "signedInUser";
const STORED_TOKEN = "sessionToken";

export async function writeLogin({ keyValues, secrets }, { token, user }) {
  await secrets.setItem(STORED_TOKEN, token);
  await keyValues.setItem(STORED_USER, JSON.stringify(user));
}

export async function clearLogin({ keyValues, secrets }) {
  await keyValues.removeItem(STORED_USER);
  await secrets.removeItem(STORED_TOKEN);
}

/** `{ token, user }`, or null when signed out. */
export async function readLogin(device) {
  const user = JSON.parse(await device.keyValues.getItem(STORED_USER));
  const token = await device.secrets.getItem(STORED_TOKEN);
  if (user && token) return { token, user };
  // On iOS the token outlives a reinstall, while the user does not.
  await clearLogin(device);
  return null;
}
