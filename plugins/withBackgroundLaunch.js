// Expo's iOS template starts JavaScript when a scene connects. A launch for a
// geofence, a trip or Siri has no scene, so its event would wait for the user.
// Development builds are left alone, because their launcher chooses the bundle.
/* global require, module -- Expo loads a config plugin as CommonJS. */
const { readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { withAppDelegate } = require('expo/config-plugins');

const APP_DELEGATE_ANCHOR = '    reactNativeFactory = factory\n';
const APP_DELEGATE_CODE = `
#if !DEBUG
    // Every launch reports the background state here, so wait to see whether a scene connects.
    DispatchQueue.main.asyncAfter(deadline: .now() + 0.5) {
      if application.connectedScenes.isEmpty {
        factory.rootViewFactory.initializeReactHost(
          launchOptions: launchOptions,
          bundleConfiguration: factory.bundleConfiguration,
          devMenuConfiguration: RCTDevMenuConfiguration.default()
        )
      }
    }
#endif
`;

const SCENE_DELEGATE_ANCHOR = '  // Extension point for config plugins.\n';
const SCENE_DELEGATE_CODE = `#if !DEBUG
  // JavaScript that is already running gets no launch options, so the URL is sent as an event.
  override func scene(
    _ scene: UIScene,
    willConnectTo session: UISceneSession,
    options connectionOptions: UIScene.ConnectionOptions
  ) {
    super.scene(scene, willConnectTo: session, options: connectionOptions)
    self.scene(scene, openURLContexts: connectionOptions.urlContexts)
  }
#endif
`;

function insertAfter(source, anchor, code) {
  if (!source.includes(anchor)) {
    throw new Error(`the iOS template lacks anchor "${anchor.trim()}"`);
  }
  return source.includes(code) ? source : source.replace(anchor, anchor + code);
}

function patchSceneDelegate(directory) {
  const file = path.join(directory, 'SceneDelegate.swift');
  const source = insertAfter(
    readFileSync(file, 'utf8'),
    SCENE_DELEGATE_ANCHOR,
    SCENE_DELEGATE_CODE,
  );
  writeFileSync(file, insertAfter(source, 'import Expo\n', 'import UIKit\n'));
}

module.exports = function withBackgroundLaunch(config) {
  return withAppDelegate(config, mod => {
    const { modResults } = mod;
    modResults.contents = insertAfter(
      modResults.contents,
      APP_DELEGATE_ANCHOR,
      APP_DELEGATE_CODE,
    );
    if (!mod.modRequest.introspect) {
      patchSceneDelegate(path.dirname(modResults.path));
    }
    return mod;
  });
};
