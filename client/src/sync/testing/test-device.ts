import { createHttp } from "@/api/http";
import type { TestServer, TestUser } from "../../../../server/src/testing";
import type { Exchange } from "../exchange";

/** The app's HTTP client, signed in however far the server's clock moves. */
export function httpAs(server: TestServer, user: TestUser) {
  const http = createHttp(server.url);
  http.interceptors.request.use(async (config) => {
    config.headers.Authorization = `Bearer ${await user.freshToken()}`;
    return config;
  });
  return http;
}

export async function syncFully(exchange: Exchange) {
  await exchange.push();
  while (await exchange.pullPage());
}
