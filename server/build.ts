import { buildSync } from "esbuild";
import { rmSync } from "node:fs";
import { dependencies } from "./package.json";

rmSync("dist", { recursive: true, force: true });

buildSync({
  entryPoints: {
    main: "src/main.ts",
    faceWorker: "src/faceWorker.ts",
    migrate: "src/scripts/migrate.ts",
  },
  outdir: "dist",
  bundle: true,
  platform: "node",
  target: "node20",
  sourcemap: true,
  external: Object.keys(dependencies).filter((name) => name !== "@outlend/shared"),
});
