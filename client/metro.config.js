const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const config = getDefaultConfig(__dirname);

// A release has its settings written into its code, so the cache would bring back the last build's.
if (process.env.NODE_ENV === "production") {
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith("EXPO_PUBLIC_"));
  config.cacheVersion = JSON.stringify(settings.sort());
}

// NativeWind's own rem is 14, which would shrink everything.
module.exports = withNativeWind(config, { input: "./global.css", inlineRem: 16 });
