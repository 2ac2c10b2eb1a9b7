const { withAppDelegate } = require("expo/config-plugins");

const END_OF_LAUNCH = "    return super.application(application, didFinishLaunchingWithOptions:";

const EXCLUDE_DOCUMENTS = `    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var noBackup = URLResourceValues()
    noBackup.isExcludedFromBackup = true
    try? documents.setResourceValues(noBackup)

`;

/** Keeps health records and photos out of iCloud backups. No Expo library has a setting for it. */
module.exports = (config) =>
  withAppDelegate(config, (appDelegate) => {
    const source = appDelegate.modResults.contents.replace(EXCLUDE_DOCUMENTS, "");
    if (!source.includes(END_OF_LAUNCH)) throw new Error("AppDelegate.swift has changed shape.");
    appDelegate.modResults.contents = source.replace(
      END_OF_LAUNCH,
      EXCLUDE_DOCUMENTS + END_OF_LAUNCH,
    );
    return appDelegate;
  });
