import { type ConfigPlugin, withAppDelegate } from "expo/config-plugins";

const ANCHOR = "    let delegate = ReactNativeDelegate()";

const EXCLUSION = `    if var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? documents.setResourceValues(values)
    }

`;

/** Keeps the document directory out of iCloud backups. expo-file-system has no call for that. */
const withNoIosBackup: ConfigPlugin = (config) =>
  withAppDelegate(config, (app) => {
    const { contents } = app.modResults;
    if (!contents.includes(ANCHOR)) {
      throw new Error("AppDelegate.swift has changed, so the library would join iCloud backups.");
    }
    if (!contents.includes(EXCLUSION)) {
      app.modResults.contents = contents.replace(ANCHOR, EXCLUSION + ANCHOR);
    }
    return app;
  });

export default withNoIosBackup;
