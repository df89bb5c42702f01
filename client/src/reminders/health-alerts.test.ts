import { describe, expect, test } from "vitest";
import { BISCUIT, MISO } from "../../../core/src/reminders/testing/household";
import { at, scene } from "./testing/scene";

describe.for(["ios", "android"] as const)("on %s", (os) => {
  test("a pet's death stops its alerts and no other's, until it is undone", async () => {
    const { phone, save, store } = await scene(os, at("11 07:00"));
    await save({ followUps: 0 });
    await save({ petId: BISCUIT.id, time: "09:00", followUps: 0 });
    async function titlesAfter(diedOn, until) {
      await store.save("pets", { id: MISO.id, diedOn });
      await phone.settle();
      return phone.waitUntil(at(until)).map(({ content }) => content.title);
    }

    expect(await titlesAfter("2027-01-11", "11 23:00")).toEqual(["Biscuit: Insulin"]);
    expect(await titlesAfter(null, "12 23:00")).toEqual(["Miso: Insulin", "Biscuit: Insulin"]);
  });

  test("an alert that asks for a reading has no Given button, and never speaks of giving", async () => {
    const { phone, save } = await scene(os, at("11 07:00"));
    await save({ type: "reading", asksFor: "glucose", title: "Glucose", dose: null, followUps: 1 });
    const shown = phone
      .waitUntil(at("11 23:00"))
      .map(({ content }) => [content.body, content.categoryIdentifier ?? null]);
    expect(shown).toEqual(Array(2).fill(["Planned for 08:00", null]));
  });
});
