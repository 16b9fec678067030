import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const BUILDS = [
  "client/dist/_expo/static/js/ios",
  "client/dist/_expo/static/js/android",
  "server/dist",
];

function isForDevelopment(source: string): boolean {
  if (source.includes("node_modules/")) return source.includes("/react-native-web/");
  return /(^|\/)(dev|test|e2e|bench)\//.test(source);
}

function sourcesOf(build: string): string[] {
  return readdirSync(build)
    .filter((file) => file.endsWith(".map"))
    .flatMap((file) => JSON.parse(readFileSync(path.join(build, file), "utf8")).sources);
}

for (const build of BUILDS) {
  const sources = sourcesOf(build);
  const strays = sources.filter(isForDevelopment);
  console.log(`${build}: ${sources.length} modules, ${strays.length} for development`, ...strays);
  if (sources.length === 0 || strays.length > 0) process.exitCode = 1;
}
