import { healthLogSchema } from "@senior-pet-care/core";
import { expect, it, onTestFinished } from "vitest";
import { readAllTables, startTestServer } from "../testing";
import { createSaveLog } from "./save-log";
import { logRow, petRow } from "./testing/rows";

it("logs that arrive together are each saved, refused, counted and versioned as if alone", async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const [owner, stranger, pet] = [await server.signIn(), await server.signIn(), petRow()];
  await owner.call("PUT", "/pets", pet);
  await stranger.call("PUT", "/pets", petRow());
  const saveLog = createSaveLog(server.context);
  const save = (user, date, mood) =>
    saveLog(
      user.id,
      healthLogSchema.parse(logRow(pet.id, { date, mood, updatedAt: `2026-03-10T0${mood}:00:00Z` })),
    ).then(
      (saved) => saved.mood,
      (refusal) => refusal.code,
    );

  const answers = await Promise.all([
    save(owner, "2026-03-01", 3),
    save(owner, "2026-03-01", 2),
    save(owner, "2026-03-02", 1),
    save(owner, "2026-03-03", 1),
    save(stranger, "2026-03-03", 5),
  ]);

  expect(answers).toEqual([3, 2, 1, 1, "not-found"]);
  expect((await owner.call("GET", `/pets/${pet.id}/logs`)).body.map(({ mood }) => mood)).toEqual([3, 1, 1]);
  const { health_logs: logs, ledgers } = await readAllTables(server.context.db);
  const versions = new Set(logs.map(({ version }) => version));
  expect(versions.size).toBe(3);
  expect(ledgers).toContainEqual({ owner_id: owner.id, row_count: 4, version: Math.max(...versions) });
});
