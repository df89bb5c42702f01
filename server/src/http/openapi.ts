import swagger from "@fastify/swagger";
import { errorBodySchema } from "@senior-pet-care/core";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import { z } from "zod";
import type { App } from "./app-type";

export const NO_CONTENT = { 204: z.undefined().describe("Done") };

/** Describes the routes that are registered after it, from the schemas that check them. */
export async function registerOpenApi(app: App): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Senior Pet Care", version: "1" },
      components: { securitySchemes: { accessToken: { type: "http", scheme: "bearer" } } },
    },
    transform: (document) =>
      jsonSchemaTransform({
        ...document,
        schema: {
          ...document.schema,
          security: document.route.config?.access === "public" ? [] : [{ accessToken: [] }],
          response: { ...(document.schema?.response as object), default: errorBodySchema.describe("A refusal") },
        },
      }),
  });
  app.get("/openapi.json", { config: { access: "public" }, schema: { hide: true } }, () => app.swagger());
}
