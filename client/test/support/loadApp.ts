import { readdirSync } from "node:fs";
import path from "node:path";

export const ROUTES_FOLDER = path.join(__dirname, "../../app");

const LOADED_ON_FIRST_USE = [
  "ActivityIndicator",
  "Animated",
  "Modal",
  "Pressable",
  "RefreshControl",
  "ScrollView",
  "Switch",
  "Text",
  "TextInput",
];

/** Loads the code that a first render would. With an empty Babel cache, that takes minutes. */
export function loadApp() {
  for (const file of readdirSync(ROUTES_FOLDER, { recursive: true })) {
    if (/\.tsx?$/.test(file)) require(path.join(ROUTES_FOLDER, file));
  }
  for (const name of LOADED_ON_FIRST_USE) void require("react-native")[name];
}
