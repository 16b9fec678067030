import js from "@eslint/js";
import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import typescript from "typescript-eslint";

const tests = ["**/test/**", "e2e/**"];
const apps = ["client", "server", "admin"];
const apiCalls = {
  regex: "/useApi$",
  importNames: ["useApi"],
  message: "Call the server through a hook.",
};

/** A product folder imports neither stand-ins nor another app. */
function importRules(folder, morePatterns = []) {
  const others = apps.filter((app) => !folder.startsWith(app)).join("|");
  const patterns = [
    { regex: "(^|/)(dev|test|e2e|bench)(/|$)", message: "Stand-ins arrive as arguments." },
    { regex: `^(@outlend/|(\\.\\./)+)(${others})(/|$)`, message: "Share it through shared/." },
    ...morePatterns,
  ];
  return {
    files: [`${folder}/**`],
    ignores: tests,
    rules: { "no-restricted-imports": ["error", { patterns }] },
  };
}

export default defineConfig(
  globalIgnores([
    "**/dist",
    "**/.expo",
    "**/.data",
    "**/test-results",
    "**/*-env.d.ts",
    "**/*.generated.ts",
  ]),
  js.configs.recommended,
  expo,
  { files: ["**/*.{ts,tsx}"], extends: [typescript.configs.recommended] },
  {
    languageOptions: { globals: globals.node },
    settings: { "import/cache": { lifetime: Infinity } },
    rules: {
      curly: ["error", "multi-line"],
      eqeqeq: "error",
      "import/no-cycle": ["error", { ignoreExternal: true, disableScc: true }],
      // TypeScript checks these, and knows about CommonJS packages.
      "import/default": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
      "react/no-unescaped-entities": ["error", { forbid: [">", "}"] }],
    },
  },
  ...["client", "admin"].map((app) => ({
    files: [`${app}/**`],
    settings: { "import/resolver": { typescript: { project: `${import.meta.dirname}/${app}` } } },
  })),
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: tests,
    rules: {
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: tests,
    languageOptions: { globals: globals.jest },
    rules: {
      // Tests aren't type-checked, and a name that isn't exported would quietly be undefined.
      "import/named": "error",
      // jest.mock factories can only require.
      "@typescript-eslint/no-require-imports": "off",
    },
  },
  importRules("client"),
  importRules("client/components", [apiCalls]),
  importRules("client/components/cards", [
    apiCalls,
    { regex: "^@/(hooks/(?!app/)|stores/)", message: "Cards take props." },
  ]),
  importRules("admin"),
  importRules("server"),
  importRules("server/src/models", [
    { regex: "^express|/(routes|controllers|middlewares)/", message: "Models never see Express." },
  ]),
  importRules("shared", [{ regex: "^node:", message: "shared/ does no I/O." }]),
);
