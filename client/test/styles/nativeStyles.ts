import { execFileSync } from "node:child_process";
import path from "node:path";
import { registerCSS, setupAllComponents } from "react-native-css-interop/test";

const css = execFileSync(
  process.execPath,
  [require.resolve("tailwindcss/lib/cli"), "--input", "global.css", "--no-autoprefixer"],
  {
    cwd: path.join(__dirname, "../.."),
    env: { ...process.env, NATIVEWIND_OS: process.env.EXPO_OS },
    encoding: "utf8",
    stdio: "pipe",
  },
);

/** Turns classes into styles as a phone does. Other tests leave them as they are written. */
export function nativeStylesForEachTest() {
  setupAllComponents();
  beforeEach(() => registerCSS(css, { inlineRem: 16 }));
}
