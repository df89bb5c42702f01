import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { today } from "@/store";
import { reminderDraft } from "@/store/testing/drafts";
import { renderScreen, signInOnDevice } from "@/testing/render-screen";
import { DailyLogScreen } from "./daily-log-screen";

const press = (element) => act(async () => void fireEvent.press(element));
const score = async (metric: string, name: string) =>
  within(await screen.findByLabelText(metric)).getByRole("radio", { name: new RegExp(`^${name},`) });

async function scoreAll() {
  for (const metric of ["Appetite", "Mobility", "Mood"]) await press(await score(metric, "3"));
}

test("opens on the pet that has no log yet, and saves doses and a medication that was typed but not added", async () => {
  jest.useFakeTimers({ now: new Date("2026-06-10T08:00:00Z") });
  const { store } = await signInOnDevice();
  const biscuit = await store.save("pets", { name: "Biscuit", species: "dog" });
  const miso = await store.save("pets", { name: "Miso", species: "cat" });
  await store.save("logs", { petId: biscuit.id, date: today(), appetite: 5, mobility: 5, mood: 5 });
  await store.save("reminders", reminderDraft(miso.id));
  await store.save("reminders", reminderDraft(miso.id, { type: "appointment", title: "Check-up" }));
  renderScreen(DailyLogScreen);

  await scoreAll();
  await press(await screen.findByRole("checkbox", { name: "Insulin · 2 units · 08:00" }));
  await screen.findByRole("checkbox", { checked: true });
  expect(screen.getAllByRole("checkbox")).toHaveLength(1);
  fireEvent.changeText(screen.getByLabelText("Other medication"), " Fish oil ");
  fireEvent.changeText(screen.getByLabelText("Weight in kg (optional)"), "4,5");
  await press(screen.getByRole("button", { name: "Save" }));

  await waitFor(() => expect(screen).toHavePathname("/"));
  expect(await store.log(miso.id, today())).toMatchObject({
    appetite: 3,
    weightKg: 4.5,
    medsGiven: ["Fish oil"],
  });
  expect(await store.doses({ from: today(), to: today() })).toMatchObject([{ title: "Insulin", status: "given" }]);
  expect(await store.log(biscuit.id, today())).toMatchObject({ appetite: 5 });
});

test("ticking a dose that is hours away asks first", async () => {
  const { store } = await signInOnDevice();
  const { id: petId } = await store.save("pets", { name: "Biscuit", species: "dog" });
  await store.save("reminders", reminderDraft(petId, { times: { 1: "20:00" } }));
  jest.useFakeTimers({ now: new Date("2026-06-10T08:00:00Z") });
  renderScreen(DailyLogScreen);

  await press(await screen.findByRole("checkbox"));
  await press(await screen.findByRole("button", { name: "Don't record it" }));
  expect(await store.doses({ from: today(), to: today() })).toEqual([]);

  await press(screen.getByRole("checkbox"));
  await press(await screen.findByRole("button", { name: "It was given: record it" }));
  expect(await screen.findByText("Given at 08:00")).toBeOnTheScreen();
});

test("a failed save is shown, and keeps what was entered", async () => {
  const { store } = await signInOnDevice();
  await store.save("pets", { name: "Biscuit", species: "dog" });
  jest.spyOn(store, "save").mockRejectedValue(new Error("The disk is full"));
  renderScreen(DailyLogScreen);

  await scoreAll();
  await press(screen.getByRole("button", { name: "Save" }));

  expect(await screen.findByText("Not saved")).toBeOnTheScreen();
  expect(await score("Mood", "3")).toBeChecked();
});

test("an edit from another device fills the untouched fields and leaves the touched ones", async () => {
  const { store } = await signInOnDevice();
  const { id: petId } = await store.save("pets", { name: "Biscuit", species: "dog" });
  renderScreen(DailyLogScreen);
  await press(await score("Appetite", "2"));

  await act(() => store.save("logs", { petId, date: today(), appetite: 4, mobility: 4, mood: 4, note: "Long walk" }));

  expect(await screen.findByDisplayValue("Long walk")).toBeOnTheScreen();
  expect(await score("Appetite", "2")).toBeChecked();
  await press(screen.getByRole("button", { name: "Back" }));
  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});

test("with no pet it offers to add one", async () => {
  const { store } = await signInOnDevice();
  await store.applyPage("", { records: [], receipt: 0, cursor: "0", more: false });
  renderScreen(DailyLogScreen);

  await press(await screen.findByRole("button", { name: "Add a pet" }));

  expect(screen).toHavePathname("/pets/new");
});
