const USER_KEY = "signedInUser";
const TOKEN_KEY = "sessionToken";

export async function writeLogin({ settings, secrets }, { token, user }) {
  await secrets.setItem(TOKEN_KEY, token);
  await settings.setItem(USER_KEY, JSON.stringify(user));
}

export async function clearLogin({ settings, secrets }) {
  await settings.removeItem(USER_KEY);
  await secrets.removeItem(TOKEN_KEY);
}

/** `{ token, user }`, or null when signed out. */
export async function readLogin(device) {
  const user = JSON.parse(await device.settings.getItem(USER_KEY));
  const token = await device.secrets.getItem(TOKEN_KEY);
  if (user && token) return { token, user };
  // On iOS the token outlives a reinstall, while the user does not.
  await clearLogin(device);
  return null;
}
