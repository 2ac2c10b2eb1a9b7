const base = require("./base.config");

function setting(name, pattern, example) {
  const value = process.env[name] ?? "";
  if (!pattern.test(value)) throw new Error(`A release build needs ${name}, such as ${example}`);
  return value;
}

module.exports = () => ({
  ...base,
  extra: {
    // Sign-in tokens and coach messages travel to this address, so it has to be https.
    apiUrl: setting("DAYKEEL_API_URL", /^https:\/\/\S+$/, "https://api.example.com"),
    supportEmail: setting("DAYKEEL_SUPPORT_EMAIL", /^\S+@\S+$/, "support@example.com"),
  },
});
