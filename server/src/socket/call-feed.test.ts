import { expect, onTestFinished, test } from "vitest";
import { activeCall } from "../calls/testing/scenes";
import { logRow, petRow } from "../records/testing/rows";
import { startTestServer } from "../testing";

test("a vet hears of changes to the pet of their call, of no other pet, and of none after it", async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const { owner, vet, id, path } = await activeCall(server);
  const otherPet = (await owner.call("PUT", "/pets", petRow())).body;
  async function framesAfterLog(petId: string, date: string) {
    expect((await owner.call("PUT", `/pets/${petId}/logs/${date}`, logRow(petId, { date }))).status).toBe(200);
    await vet.socket.settle();
    return vet.socket.frames.filter(({ type }) => type === "call:record");
  }

  expect(await framesAfterLog(otherPet.id, "2026-03-01")).toEqual([]);
  expect(await framesAfterLog(owner.pet.id, "2026-03-01")).toEqual([{ type: "call:record", consultationId: id }]);
  await owner.call("POST", `${path}/end`);
  expect(await framesAfterLog(owner.pet.id, "2026-03-02")).toHaveLength(1);
});
