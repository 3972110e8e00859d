import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";
import { secureHeaders } from "hono/secure-headers";

/** The build names these files after their content, so they never change. */
const HASHED = /^\/(_expo|assets)\//;

/** Serves the app's web build from `root`. */
export function webAppRoutes(root: string): Hono {
  const web = new Hono();
  web.use(
    secureHeaders({
      xFrameOptions: "DENY",
      contentSecurityPolicy: {
        defaultSrc: ["'self'"],
        // React Native for Web writes its styles as the page runs.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", "data:", "blob:"],
        // A picked file is read through its blob: address.
        connectSrc: ["'self'", "blob:"],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        frameAncestors: ["'none'"],
      },
    }),
  );
  web.get(
    "*",
    async (c, next) => {
      await next();
      const lasting = c.res.ok && HASHED.test(c.req.path);
      c.header("cache-control", lasting ? "public, max-age=31536000, immutable" : "no-cache");
    },
    serveStatic({ root, precompressed: true }),
    async (c, next) => (HASHED.test(c.req.path) ? c.notFound() : next()),
    // Every other path is a screen, which the app's own router finds.
    serveStatic({ root, path: "index.html" }),
  );
  return web;
}
