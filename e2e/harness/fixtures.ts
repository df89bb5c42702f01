import { test as base, expect } from "@playwright/test";
import { startTestServer, type TestServer, type TestServerOptions, type TestUser } from "../../server/src/testing";
import { openDevice, type Device, type DeviceOptions } from "./device";

export interface Person extends Device {
  /** The same account through the API. */
  user: TestUser;
}

/** Each call opens one more device on the test's server. */
export interface Open {
  /** A new owner. */
  owner(options?: DeviceOptions): Promise<Person>;
  /** A new, verified vet. */
  vet(options?: DeviceOptions): Promise<Person>;
  /** An existing account, to seed its data first or to give it a second device. */
  as(user: TestUser, options?: DeviceOptions): Promise<Person>;
  signedOut(options?: DeviceOptions): Promise<Device>;
}

export const test = base.extend<{ serverOptions: TestServerOptions; server: TestServer; open: Open }>({
  /** With `now`, devices start on the server's clock too. */
  serverOptions: [{}, { option: true }],

  server: async ({ serverOptions }, use) => {
    const server = await startTestServer(serverOptions);
    await use(server);
    await server.close();
  },

  open: async ({ browser, server, serverOptions }, use) => {
    const devices: Device[] = [];

    async function device(user: TestUser | null, options?: DeviceOptions): Promise<Device> {
      const clock = serverOptions.now === undefined ? undefined : server.clock.now();
      const credentials = user && (await server.signIn(user.email));
      const opened = await openDevice(browser, server.url, credentials, { clock, ...options });
      devices.push(opened);
      return opened;
    }
    const as: Open["as"] = async (user, options) => ({ ...(await device(user, options)), user });

    await use({
      owner: async (options) => as(await server.signIn(), options),
      vet: async (options) => as(await server.signInVet(), options),
      as,
      signedOut: (options) => device(null, options),
    });

    await Promise.all(devices.map(({ context }) => context.close()));
    expect(devices.flatMap(({ faults }) => faults)).toEqual([]);
  },
});
