// Expo's iOS template starts JavaScript when a scene connects. A launch for a
// geofence, a trip or Siri has no scene, so its event would wait for the user.
// Development builds are left alone, because their launcher chooses the bundle.
/* global require, module -- Expo loads a config plugin as CommonJS. */
const { withAppDelegate } = require('expo/config-plugins');

const ANCHOR = '    reactNativeFactory = factory\n';
const LAUNCH_CODE = `
#if !DEBUG
    // Every launch reports the background state here, so wait to see whether a scene connects.
    DispatchQueue.main.asyncAfter(deadline: .now() + 0.5) {
      if application.connectedScenes.isEmpty {
        // RCTDevMenuConfiguration.default() is nil in a release build, and the parameter is not optional.
        factory.rootViewFactory.initializeReactHost(
          launchOptions: launchOptions,
          bundleConfiguration: factory.bundleConfiguration,
          devMenuConfiguration: RCTDevMenuConfiguration()
        )
      }
    }
#endif
`;

module.exports = function withBackgroundLaunch(config) {
  return withAppDelegate(config, mod => {
    const { modResults } = mod;
    const { contents } = modResults;
    if (!contents.includes(ANCHOR)) {
      throw new Error(`AppDelegate.swift must contain "${ANCHOR.trim()}"`);
    }
    if (!contents.includes(LAUNCH_CODE)) {
      modResults.contents = contents.replace(ANCHOR, ANCHOR + LAUNCH_CODE);
    }
    return mod;
  });
};
