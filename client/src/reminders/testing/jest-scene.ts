import { signInOnDevice } from "@/testing/render-screen";
import { aReminder, MISO, type Sample } from "../../../../core/src/reminders/testing/household";
import { cancelAllAlerts, reminders, startReminders } from "../service";

let stop = () => {};

beforeEach(() => jest.useFakeTimers({ now: Date.parse("2027-01-11T07:00:00Z"), doNotFake: ["nextTick"] }));
afterEach(async () => {
  stop();
  await cancelAllAlerts();
});

/** An owner whose cat has insulin at 08:00, with the app's reminders running. */
export async function startWithInsulin(fields: Sample = {}) {
  const { user, store } = await signInOnDevice();
  await store.save("pets", { ...MISO, species: "cat", birthDate: "2012-01-01" });
  const insulin = await store.save("reminders", aReminder({ timeZone: "UTC", ...fields }));
  stop = startReminders(user);
  await reminders.settled();
  return { user, store, insulin };
}
