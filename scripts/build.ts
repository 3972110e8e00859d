import { readdir, readFile, rm, writeFile } from "node:fs/promises";
import { join, resolve } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, gzip } from "node:zlib";

import { generateSW } from "workbox-build";

import { buildServer } from "./build-server";
import { exportApp } from "./expo";

/** Compressed once here, at the best level, so that the server only has to pick a file. */
async function compress(path: string): Promise<void> {
  const content = await readFile(path);
  await writeFile(`${path}.gz`, await promisify(gzip)(content, { level: 9 }));
  await writeFile(`${path}.br`, await promisify(brotliCompress)(content));
}

async function buildWebApp(): Promise<void> {
  const folder = resolve("dist/web");
  await exportApp(folder, ["--platform", "web"]);
  await generateSW({
    globDirectory: folder,
    globPatterns: ["**/*.{html,js,css,ttf,png,ico}"],
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    navigateFallback: "/index.html",
    navigateFallbackDenylist: [/^\/(api|admin|set-password)(\/|\?|$)/],
    swDest: join(folder, "sw.js"),
    inlineWorkboxRuntime: true,
    sourcemap: false,
    clientsClaim: true,
    skipWaiting: true,
  });
  const files = await readdir(folder, { recursive: true });
  await Promise.all(
    files
      .filter((file) => /\.(js|css|html|ttf)$/.test(file))
      .map((file) => compress(join(folder, file))),
  );
}

await rm("dist", { recursive: true, force: true });
await Promise.all([buildServer("dist"), buildWebApp()]);
console.log("Built the server and the web app in dist/. Run them with `npm start`.");
