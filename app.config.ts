import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds the settings that come from the build's environment to app.json. */
export default function createConfig({
  config,
}: ConfigContext): Partial<ExpoConfig> {
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;
  return {
    ...config,
    plugins: [
      ...(config.plugins ?? []),
      ['react-native-maps', { androidGoogleMapsApiKey }],
    ],
    extra: {
      ...config.extra,
      hasGoogleMapsKey: Boolean(androidGoogleMapsApiKey),
    },
  };
}
