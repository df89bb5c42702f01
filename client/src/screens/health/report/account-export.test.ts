import { randomUUID } from "node:crypto";
import { expect, onTestFinished, test } from "vitest";
import { createApi } from "@/api/create-api";
import { Unreachable } from "@/api/errors";
import { createMemoryVault } from "@/api/token-vault";
import { createConsultationsApi } from "@/calls/consultations-api";
import { createMessagesApi } from "@/calls/messages/messages-api";
import { activeCall } from "../../../../../server/src/calls/testing/scenes";
import { startTestServer } from "../../../../../server/src/testing";
import { TINY_PNG } from "../../../../../server/src/testing/household";
import { withMessages } from "./account-export";

test("the export has each call's messages and photos, carried ones too, or fails as a whole", async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const { owner, vet, id, path } = await activeCall(server);
  const [kept, deleted] = [`${path}/photos/${randomUUID()}`, `${path}/photos/${randomUUID()}`];
  await owner.call("POST", `${path}/messages`, { id: randomUUID(), text: "He ate a grape" });
  for (const photo of [kept, deleted]) await owner.call("PUT", photo, TINY_PNG);
  await vet.call("POST", `${path}/messages`, { id: randomUUID(), text: "How many?" });
  await vet.call("POST", `${path}/end`);
  await owner.call("DELETE", deleted);
  await owner.ask({ carryOverFrom: id });

  const client = createApi({ serverUrl: server.url, vault: createMemoryVault({ usesCookie: false }) });
  await client.verify(owner.email, "000000");
  const [calls, api] = [await createConsultationsApi(client.http).list(), createMessagesApi(client.http)];
  const messages = [
    { sender: "owner", text: "He ate a grape", jpeg: null },
    // Every JPEG starts so, in base64.
    { sender: "owner", text: null, jpeg: expect.stringMatching(/^\/9j\//) },
    { sender: "owner", text: null, jpeg: null },
    { sender: "vet", text: "How many?", jpeg: null },
  ];
  expect(await withMessages(calls, api)).toMatchObject([{ messages }, { messages }]);

  await server.stop();
  await expect(withMessages(calls, api)).rejects.toThrow(Unreachable);
});
