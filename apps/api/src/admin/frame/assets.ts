import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { basename, dirname, join } from "node:path";

import { serveStatic } from "@hono/node-server/serve-static";
import { markSvg } from "@placecard/brand";
import { Hono } from "hono";

import { baseStyles } from "../styles/base";
import { contentStyles } from "../styles/content";
import { formStyles } from "../styles/forms";
import { importStyles } from "../styles/import";
import { layoutStyles } from "../styles/layout";

const fontFaces = createRequire(import.meta.url).resolve("@fontsource-variable/inter/index.css");
const stylesheet = [
  readFileSync(fontFaces, "utf8"),
  baseStyles,
  layoutStyles,
  formStyles,
  contentStyles,
  importStyles,
].join("");

// The address changes with the content, so a browser may keep these for good.
const version = createHash("sha256")
  .update(stylesheet + markSvg())
  .digest("hex")
  .slice(0, 12);

export const assets = {
  stylesheet: `/admin/assets/${version}/console.css`,
  mark: `/admin/assets/${version}/mark.svg`,
};

export function assetRoutes(): Hono {
  return new Hono()
    .basePath("/:version")
    .use(async (c, next) => {
      await next();
      if (c.res.ok && c.req.path.includes(version))
        c.header("cache-control", "public, max-age=31536000, immutable");
    })
    .get("/console.css", (c) =>
      c.body(stylesheet, 200, { "content-type": "text/css; charset=utf-8" }),
    )
    .get("/mark.svg", (c) => c.body(markSvg(), 200, { "content-type": "image/svg+xml" }))
    .get(
      "/files/:font{[a-z-]+\\.woff2}",
      serveStatic({
        root: join(dirname(fontFaces), "files"),
        rewriteRequestPath: (path) => basename(path),
      }),
    );
}
