import { registerRootComponent } from "expo";
import { App } from "./App";
import { deviceServices } from "./services/device";

const services = deviceServices({
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
  androidMapsKey: process.env.EXPO_PUBLIC_ANDROID_MAPS_KEY,
});

registerRootComponent(() => <App services={services} />);
