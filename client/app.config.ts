import type { ConfigContext, ExpoConfig } from "expo/config";

/** Adds the operator's own settings to app.json. */
export default function withOperatorSettings({ config }: ConfigContext): Partial<ExpoConfig> {
  const androidGoogleMapsApiKey = process.env.EXPO_PUBLIC_ANDROID_MAPS_KEY;
  return {
    ...config,
    plugins: [...(config.plugins ?? []), ["react-native-maps", { androidGoogleMapsApiKey }]],
  };
}
