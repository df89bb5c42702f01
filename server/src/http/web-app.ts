import fastifyStatic from "@fastify/static";
import { z } from "zod";
import type { App } from "./app-type";

// Expo puts a hash of the content in the name of every bundle and asset.
const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;
const FILE_NAME = /\.\w+$/;

/** Serves the web build under /app/, as .br or .gz where the build has those. Any other path is one of the app's screens. */
export async function registerWebApp(app: App, webDir: string): Promise<void> {
  await app.register(fastifyStatic, {
    root: webDir,
    serve: false,
    preCompressed: true,
    cacheControl: false,
  });
  const config = { access: "public" } as const;

  for (const url of ["/", "/app"]) {
    app.get(url, { config, schema: { hide: true } }, (_request, reply) => reply.redirect("/app/"));
  }

  app.get("/app/*", { config, schema: { hide: true, params: z.object({ "*": z.string() }) } }, (request, reply) => {
    const path = request.params["*"];
    const file = FILE_NAME.test(path) ? path : "index.html";
    return reply
      .header("cache-control", HASHED_NAME.test(file) ? "public, max-age=31536000, immutable" : "no-cache")
      .header("vary", "accept-encoding")
      .sendFile(file);
  });
}
