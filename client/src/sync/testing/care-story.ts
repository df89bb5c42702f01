import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import type { Store } from "@/store/create-store";
import { contentsOf } from "@/store/testing/contents";
import { doseDraft, logDraft, petDraft, reminderDraft } from "@/store/testing/drafts";

export type Pick = <Item>(items: readonly Item[]) => Item;
type Contents = Awaited<ReturnType<typeof contentsOf>>;

const DATES = ["2025-06-01", "2026-03-01"];
/** Only this day's log is ever deleted. */
const MISTAKEN_DATE = "2026-02-01";

const words = (text: string | null | undefined) => [...new Set(text?.split(/\s+/))];
const regimenOf = ({ regimen }) => JSON.stringify(regimen);
const TIMES = { 1: "08:00", 2: "20:00" };

/** What people did, as their devices told them that it was saved. Every value that they type is a word of its own. */
export class CareStory {
  saves = 0;
  private words = 0;
  /** The values that someone saved, and those that someone saw and then replaced, by record and field. */
  private readonly saved = new Map<string, Set<unknown>>();
  private readonly replaced = new Map<string, Set<unknown>>();
  private readonly added: { petId: string; date: string; field: "note" | "medsGiven"; word: string }[] = [];
  private readonly struckOut = new Set<string>();
  private readonly made: { kind: "pets" | "reminders" | "doses"; id: string; petId: string }[] = [];
  private readonly deleted = new Set<string>();

  constructor(private readonly pick: Pick) {}

  private note(place: string, value: unknown, seen?: unknown) {
    this.saved.set(place, (this.saved.get(place) ?? new Set()).add(value));
    if (seen !== undefined) this.replaced.set(place, (this.replaced.get(place) ?? new Set()).add(seen));
  }

  /** Opens a form on what the device shows now. The function that it gives saves it, perhaps much later. */
  async openForm(store: Store, { isOwner = true } = {}): Promise<(store: Store) => Promise<void>> {
    const { pick } = this;
    const shown = await contentsOf(store);
    const [pet, reminder, dose] = [pick(shown.pets), pick(shown.reminders), pick(shown.doses)];
    const word = `w${++this.words}`;
    const number = this.words;

    const addPet = async (on: Store) => {
      const { id } = await on.save("pets", petDraft({ name: word }));
      this.made.push({ kind: "pets", id, petId: id });
      this.note(`${id} name`, word);
    };
    const addReminder = async (on: Store) => {
      const made = await on.save("reminders", reminderDraft(pet.id, { title: word, times: TIMES }));
      this.made.push({ kind: "reminders", id: made.id, petId: pet.id });
      this.note(`${made.id} title`, word);
      this.note(`${made.id} regimen`, regimenOf(made));
    };
    const editPet = (field: string) => async (on: Store) => {
      await on.save("pets", { ...pet, [field]: word }, pet);
      this.note(`${pet.id} ${field}`, word, pet[field]);
    };
    const rename = async (on: Store) => {
      await on.save("reminders", { ...reminder, title: word }, reminder);
      this.note(`${reminder.id} title`, word, reminder.title);
    };
    const changeRegimen = async (on: Store) => {
      const doses = pick([["1"], ["1", "2"]]).map((slot) => ({ slot, amount: word }));
      const rule = pick([{}, { repeat: "everyN", intervalDays: 1 + (number % 365) }]);
      const after = { ...reminder, regimen: [{ ...reminder.regimen[0], ...rule, doses }] };
      await on.save("reminders", after, reminder);
      this.note(`${reminder.id} regimen`, regimenOf(after), regimenOf(reminder));
    };
    const moveTime = async (on: Store) => {
      const [slot, time] = [pick(["1", "2"]), new Date((number % 1440) * 60_000).toISOString().slice(11, 16)];
      await on.save("reminders", { ...reminder, times: { ...reminder.times, [slot]: time } }, reminder);
      if (time !== reminder.times[slot]) this.note(`${reminder.id} time ${slot}`, time);
    };
    const toggle = (on: Store) => on.save("reminders", { ...reminder, enabled: !reminder.enabled }, reminder);
    const log = (date: string) => async (on: Store) => {
      const seen = shown.logs.find((row) => row.petId === pet.id && row.date === date) ?? null;
      const field = pick(["note", "medsGiven", "weightKg", "mood"] as const);
      const listed = field === "note" ? words(seen?.note) : (seen?.medsGiven ?? []);
      const struck = listed.length > 4 ? [pick(listed)] : [];
      const items = [...listed.filter((item) => !struck.includes(item)), word];
      const value = { note: items.join(" "), medsGiven: items, weightKg: number, mood: 1 + (number % 5) }[field];
      await on.save("logs", { ...logDraft(pet.id, { date }), ...seen, [field]: value }, seen);
      if (date === MISTAKEN_DATE) return;
      if (field === "weightKg") this.note(`${pet.id} ${date} weightKg`, number, seen?.weightKg);
      if (field !== "note" && field !== "medsGiven") return;
      this.added.push({ petId: pet.id, date, field, word });
      for (const item of struck) this.struckOut.add(item);
    };
    const give = async (on: Store) => {
      const id = randomUUID();
      await on.save("doses", doseDraft({ id: reminder.id, petId: pet.id }, { id, date: pick(DATES) }));
      this.made.push({ kind: "doses", id, petId: pet.id });
    };
    const remove = (kind: "pets" | "reminders" | "doses", row) => async (on: Store) => {
      await on.remove(kind, row);
      this.deleted.add(row.id);
    };

    const often = [
      editPet("name"),
      editPet("breed"),
      rename,
      changeRegimen,
      moveTime,
      toggle,
      give,
      ...DATES.map(log),
      ...DATES.map(log),
    ];
    const seldom = [
      ...(isOwner ? [remove("pets", pet), remove("reminders", reminder)] : []),
      log(MISTAKEN_DATE),
      (on: Store) => on.remove("logs", { petId: pet.id, date: MISTAKEN_DATE }),
      ...(dose ? [remove("doses", dose), remove("doses", dose)] : []),
    ];
    const action =
      isOwner && shown.pets.length < 2
        ? addPet
        : !pet
          ? async () => undefined
          : shown.reminders.length < 2
            ? addReminder
            : pick([...Array(5).fill(often).flat(), ...seldom]);
    return async (on) => {
      await action(on);
      this.saves += 1;
    };
  }

  /** Every field and regimen is as someone saved it and nobody replaced, and no note, medication or dose is lost. */
  expectKept({ pets, reminders, logs, doses }: Contents) {
    const rows = { pets, reminders, doses };
    for (const { kind, id, petId } of this.made) {
      const isThere = rows[kind].some((row) => row.id === id);
      expect(isThere, `${kind} ${id}`).toBe(!this.deleted.has(id) && !this.deleted.has(petId));
    }

    const fields = [
      ...pets.flatMap((pet) => ["name", "breed"].map((field) => [`${pet.id} ${field}`, pet[field]])),
      ...reminders.map((reminder) => [`${reminder.id} title`, reminder.title]),
      ...reminders.map((reminder) => [`${reminder.id} regimen`, regimenOf(reminder)]),
      ...reminders.flatMap(({ id, times }) => ["1", "2"].map((slot) => [`${id} time ${slot}`, times[slot]])),
      ...logs.map((log) => [`${log.petId} ${log.date} weightKg`, log.weightKg]),
    ];
    for (const [place, value] of fields.filter(([place]) => this.saved.has(place))) {
      expect([...this.saved.get(place)!], `nobody saved this ${place}`).toContain(value);
      expect([...(this.replaced.get(place) ?? [])], `a replaced ${place} came back`).not.toContain(value);
    }

    for (const { petId, date, field, word } of this.added.filter(({ petId }) => !this.deleted.has(petId))) {
      const log = logs.find((row) => row.petId === petId && row.date === date);
      const isStruckOut = this.struckOut.has(word);
      if (field === "medsGiven")
        expect(log.medsGiven.filter((item) => item === word)).toEqual(isStruckOut ? [] : [word]);
      else if (!isStruckOut) expect(words(log.note), `a note of ${date}`).toContain(word);
    }
  }
}
