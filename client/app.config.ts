import type { ConfigContext, ExpoConfig } from "expo/config";
import { z } from "zod";

/** Both platforms refuse plain HTTP in a release. */
const releaseApiUrlSchema = z.url().regex(/^https:\/\/[^?#]+$/i);

/** Adds the operator's own settings to app.json, and stops a release that would have no server. */
export default function withOperatorSettings({ config }: ConfigContext): Partial<ExpoConfig> {
  const apiUrl = releaseApiUrlSchema.safeParse(process.env.EXPO_PUBLIC_API_URL);
  if (process.env.NODE_ENV === "production" && !apiUrl.success) {
    throw new Error(
      "Set EXPO_PUBLIC_API_URL to the Outlend server's https address, such as https://api.example.com.",
    );
  }
  return {
    ...config,
    android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_FILE },
    plugins: [
      ...(config.plugins ?? []),
      ["react-native-maps", { androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_ANDROID_MAPS_KEY }],
    ],
  };
}
