import websocket from "@fastify/websocket";
import Fastify, { LogController } from "fastify";
import { serializerCompiler, validatorCompiler } from "fastify-type-provider-zod";
import { startPruning } from "./account/pruning";
import { addSampleVets } from "./account/sample-vets";
import type { Config } from "./config";
import { createContext, type Context } from "./context";
import { openDatabase } from "./db/open";
import { claimDatabase } from "./db/service";
import { eraseSampleVets } from "./erasure/erase-sample-vets";
import { registerAccountRoutes } from "./http/account-routes";
import type { App } from "./http/app-type";
import { registerAuthRoutes } from "./http/auth-routes";
import { registerCarerRoutes } from "./http/carer-routes";
import { finishRequestsBeforeClose } from "./http/drain";
import { registerConsultationRoutes } from "./http/consultation-routes";
import { noSuchRoute, sendError } from "./http/errors";
import { registerGuard } from "./http/guard";
import { acceptOnlyJson } from "./http/json";
import { registerMessageRoutes } from "./http/message-routes";
import { registerOpenApi } from "./http/openapi";
import { registerProtection } from "./http/protection";
import { registerRecordRoutes } from "./http/record-routes";
import { registerRelayRoutes } from "./http/relay-routes";
import { registerStatusRoutes } from "./http/status-routes";
import { registerSyncRoutes } from "./http/sync-routes";
import { registerWebApp } from "./http/web-app";
import { MAX_BODY_BYTES, MAX_FRAME_BYTES, REQUEST_TIMEOUT_MS, SILENCE_TIMEOUT_MS } from "./limits";
import { loggerOptions } from "./logging";
import { createRecords } from "./records/service";
import { countSyncErrors } from "./metrics/count-sync";
import { keepRevocationLog } from "./revocations/keeper";
import { registerSocket } from "./socket/socket-route";

export interface Server {
  app: App;
  context: Context;
}

// Node looks for late requests only every 30 s, and takes its 60 s for headers as the limit for the whole request.
const TIME_LIMITS = { headersTimeout: REQUEST_TIMEOUT_MS, connectionsCheckingInterval: 1000 };

function createApp(config: Config): App {
  const app: App = Fastify({
    ...(config.tls ? { https: { ...config.tls, ...TIME_LIMITS } } : { https: null, http: TIME_LIMITS }),
    logger: loggerOptions(config),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: SILENCE_TIMEOUT_MS,
    forceCloseConnections: true,
    frameworkErrors: sendError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => Promise.reject(noSuchRoute()));
  app.addHook("onResponse", (request, reply, done) => {
    request.log.info({ req: request, status: reply.statusCode, ms: Math.round(reply.elapsedTime) }, "request");
    done();
  });
  acceptOnlyJson(app);
  finishRequestsBeforeClose(app);
  return app;
}

async function registerRoutes(app: App, context: Context): Promise<void> {
  await app.register(websocket, { options: { maxPayload: MAX_FRAME_BYTES, perMessageDeflate: false } });
  await registerProtection(app, context);
  registerGuard(app, context);
  countSyncErrors(app, context.metrics);
  await registerOpenApi(app);
  await registerWebApp(app, context.config.webDir);
  registerStatusRoutes(app, context);
  // In a scope of their own, since only they need cookies parsed.
  await app.register((scope: App) => registerAuthRoutes(scope, context));
  const records = createRecords(context);
  registerAccountRoutes(app, context, records);
  registerRecordRoutes(app, context, records);
  registerSyncRoutes(app, context, records);
  registerCarerRoutes(app, context);
  registerConsultationRoutes(app, context);
  await registerMessageRoutes(app, context);
  registerRelayRoutes(app, context);
  registerSocket(app, context);
}

/** Opens and migrates the database, and readies the routes. The caller listens; `app.close()` releases everything. */
export async function buildServer(config: Config, { now = Date.now }: { now?: () => number } = {}): Promise<Server> {
  const app = createApp(config);
  const driver = await openDatabase(config.database, app.log);
  // Close hooks run last first, so the database outlives everything that uses it.
  app.addHook("onClose", () => driver.close());
  try {
    await claimDatabase(driver.db, config);
    const context = await createContext(config, driver, app.log, now);
    app.addHook("onClose", await keepRevocationLog(context));
    const stopPruning = startPruning(context);
    app.addHook("onClose", async () => stopPruning());
    await registerRoutes(app, context);
    await (config.local ? addSampleVets(context) : eraseSampleVets(context));
    return { app, context };
  } catch (error) {
    await app.close();
    throw error;
  }
}
