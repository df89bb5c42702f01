import { Refusal, type HealthLog } from "@senior-pet-care/core";
import type { Store } from "@/store/create-store";

/** Refuses a day that has a log, since one day's scores would have to be lost. */
export async function moveLog(store: Store, log: HealthLog, to: Pick<HealthLog, "petId" | "date">): Promise<void> {
  if (await store.log(to.petId, to.date)) {
    throw new Refusal("invalid", "That day already has a log. Choose another, or move or delete that log first.");
  }
  const { appetite, mobility, mood, medsGiven, weightKg, note } = log;
  await store.saveAll(async ({ save, remove }) => {
    await save("logs", { ...to, appetite, mobility, mood, medsGiven, weightKg, note }, null);
    await remove("logs", log);
  });
}
