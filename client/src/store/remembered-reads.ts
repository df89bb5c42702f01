import { between, type DatedKind, type RecordKind, type RowOf } from "@senior-pet-care/core";
import type { Store } from "./create-store";
import type { Topic } from "./database";
import type { DayRange, Reads } from "./reads";

interface Answer {
  /** Which list it is. Lists of days differ by their `range` too. */
  name: string;
  range?: DayRange;
  /** A change to any of these outdates it. */
  topics: Topic[];
  rows: Promise<unknown[]>;
}

function covers(held?: DayRange, wanted?: DayRange): boolean {
  if (!held || !wanted) return true;
  return held.petId === wanted.petId && held.from <= wanted.from && held.to >= wanted.to;
}

/**
 * The store as screens read it. After a save, a dozen queries ask for the same pets, reminders and days, so each list is
 * read once and kept until its kind changes. Readers share the rows, and none may change them.
 */
export function withRememberedReads(store: Store): Store {
  let answers: Answer[] = [];
  store.subscribe(({ topics }) => {
    answers = answers.filter((answer) => !answer.topics.some((topic) => topics.has(topic)));
  });

  async function remembered<Row>(question: Omit<Answer, "rows">, read: () => Promise<Row[]>): Promise<Row[]> {
    const held = answers.find(({ name, range }) => name === question.name && covers(range, question.range));
    const answer = held ?? { ...question, rows: read() };
    if (!held) answers.push(answer);
    try {
      return [...(await answer.rows)] as Row[];
    } catch (error) {
      answers = answers.filter((each) => each !== answer);
      throw error;
    }
  }

  const all: Reads["all"] = (kind) => remembered({ name: kind, topics: [kind, "pets"] }, () => store.all(kind));

  async function days<Kind extends DatedKind>(kind: Kind, range: DayRange): Promise<RowOf<Kind>[]> {
    // Only a read of all pets' days goes by the list of pets.
    const topics: RecordKind[] = range.petId === undefined ? [kind, "pets"] : [kind];
    const rows = await remembered({ name: kind, range, topics }, () => store.days(kind, range));
    return between(rows, range.from, range.to);
  }

  return {
    ...store,
    all,
    days,
    logs: (range) => days("logs", range),
    doses: (range) => days("doses", range),
    pets: () => remembered({ name: "held pets", topics: ["pets"] }, store.pets),
    reminders: () => remembered({ name: "live reminders", topics: ["reminders", "pets"] }, store.reminders),
  };
}
