import { cp } from "node:fs/promises";

import { migrationsFolder } from "@placecard/database";
import { build } from "esbuild";

/** Bundles the server into `folder`/server, with its migrations beside it. */
export async function buildServer(folder: string): Promise<void> {
  await build({
    entryPoints: ["apps/api/src/main.ts"],
    outdir: `${folder}/server`,
    bundle: true,
    splitting: true,
    platform: "node",
    target: "node20",
    format: "esm",
    sourcemap: true,
    plugins: [
      {
        name: "bundle-only-our-workspaces",
        setup(bundler) {
          bundler.onResolve({ filter: /^[^./]/ }, ({ path, kind }) =>
            kind === "entry-point" || path.startsWith("@placecard/") ? null : { external: true },
          );
        },
      },
    ],
  });
  await cp(migrationsFolder, `${folder}/migrations`, { recursive: true });
}
