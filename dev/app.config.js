const base = require("../mobileapp/base.config");

module.exports = {
  ...base,
  platforms: [...base.platforms, "web"],
  web: { favicon: base.icon },
  extra: { supportEmail: "support@daykeel.test" },
};
