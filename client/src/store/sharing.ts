import { rowOf, type AlertChoice, type HouseholdDetails, type RecordKind } from "@senior-pet-care/core";
import type { Database, Sql, Transaction } from "./database";
import { renameDevice } from "./identity";
import { UNSENT, type UnsentRow } from "./outbox";
import { OWN_HOUSEHOLD, selectRecords } from "./stored-records";

/** Who is in a household, and how this device alerts for it. */
export interface Sharing {
  id: string;
  /** As the server last gave them. Null only for the user's own, before it first has. */
  details: HouseholdDetails | null;
  /** Null until a carer chooses. */
  alerts: AlertChoice | null;
  /** False while the system holds back this device's notifications. */
  canAlert: boolean;
}

/** What a carer is told after a household has left this device. */
export interface EndedCare {
  id: number;
  ownerName: string;
  petNames: Record<string, string>;
  endedAtMs: number;
  wasLastDay: boolean;
  /** Whether this device was alerting for it. */
  hadAlerts: boolean;
  unsent: UnsentRow[];
  /** Deletions that were not sent. They hold nothing to show. */
  unsentDeletions: number;
}

export interface SharedHouseholds {
  /** The user's own comes first. */
  sharing(): Promise<Sharing[]>;
  /** Takes the server's list: joins the households that are new, and clears those that it lacks. */
  takeHouseholds(list: HouseholdDetails[]): Promise<void>;
  /** Clears each household whose last day is over, by this device's clock. */
  endLapsedCare(): Promise<void>;
  chooseAlerts(householdId: string, alerts: AlertChoice): Promise<void>;
  setCanAlert(canAlert: boolean): Promise<void>;
  endedCare(): Promise<EndedCare[]>;
  forgetEndedCare(id: number): Promise<void>;
}

async function readSharing(sql: Sql): Promise<Sharing[]> {
  const rows = await sql.all<{ id: string; details: string | null; alerts: AlertChoice | null; canAlert: number }>(
    "SELECT households.id, details, alerts, can_alert AS canAlert FROM households, device ORDER BY households.id",
    [],
  );
  return rows.map(({ id, details, alerts, canAlert }) => ({
    id,
    details: JSON.parse(details ?? "null") as HouseholdDetails | null,
    alerts: alerts ?? (id === OWN_HOUSEHOLD ? "on-time" : null),
    canAlert: Boolean(canAlert),
  }));
}

export function ownerNameOf({ details }: Pick<Sharing, "details">): string {
  return details?.people.find(({ role }) => role === "owner")?.name ?? "";
}

export function petLabel(name: string, ownerName: string | null): string {
  return ownerName ? `${name} (${ownerName}'s)` : name;
}

export function householdOf({ sharedBy }: { sharedBy: string | null }, all: Sharing[]): Sharing | undefined {
  return all.find(({ id }) => id === (sharedBy ?? OWN_HOUSEHOLD));
}

/** Whether a dose can have been recorded where this device has not heard of it. */
export function isShared({ details }: Sharing): boolean {
  return Boolean(details?.people.some(({ role }) => role === "carer") || details?.phones.some(({ isThis }) => !isThis));
}

function hasLapsed(details: HouseholdDetails | null, nowMs: number): boolean {
  const endsAt = details?.invitation?.endsAt;
  return Boolean(endsAt && Date.parse(endsAt) <= nowMs);
}

async function leave(tx: Transaction, household: Sharing, nowMs: number): Promise<void> {
  const { id } = household;
  const waiting = await selectRecords(tx, `${UNSENT} WHERE outbox.household = ? AND NOT is_unchecked`, [id]);
  const pets = await selectRecords<"pets">(tx, "records WHERE kind = 'pets' AND household = ?", [id]);
  const unsent = waiting.flatMap((record) => {
    const [{ kind, key, petId }, row] = [record, rowOf(record)];
    return row ? ({ kind, key, petId, row } as UnsentRow) : [];
  });
  const notice: Omit<EndedCare, "id"> = {
    ownerName: ownerNameOf(household),
    petNames: Object.fromEntries(pets.flatMap((pet) => rowOf(pet) ?? []).map((pet) => [pet.id, pet.name])),
    endedAtMs: nowMs,
    wasLastDay: hasLapsed(household.details, nowMs),
    hadAlerts: (household.alerts ?? "off") !== "off",
    unsent,
    unsentDeletions: waiting.length - unsent.length,
  };
  await tx.run("INSERT INTO ended_care (notice) VALUES (?)", [JSON.stringify(notice)]);

  const kinds = await tx.all<{ kind: RecordKind }>("SELECT DISTINCT kind FROM records WHERE household = ?", [id]);
  for (const table of ["records", "outbox"]) await tx.run(`DELETE FROM ${table} WHERE household = ?`, [id]);
  await tx.run("DELETE FROM households WHERE id = ?", [id]);
  await renameDevice(tx);
  tx.touch("households", "sync", ...kinds.map(({ kind }) => kind));
}

export function createSharing({ read, write }: Database, now: () => number, newUuid: () => string): SharedHouseholds {
  async function change(statement: string, params: (string | number)[]): Promise<void> {
    await write(async (tx) => (await tx.run(statement, params)) > 0 && tx.touch("households"));
  }

  return {
    sharing: () => read(readSharing),
    takeHouseholds: (list) =>
      write(async (tx) => {
        const current = list.filter((details) => !hasLapsed(details, now()));
        for (const held of await readSharing(tx)) {
          const isListed = held.id === OWN_HOUSEHOLD || current.some(({ ownerId }) => ownerId === held.id);
          if (!isListed) await leave(tx, held, now());
        }
        for (const details of current) {
          const changed = await tx.run(
            `INSERT INTO households (id, series, details) VALUES (?, ?, ?)
             ON CONFLICT DO UPDATE SET details = excluded.details WHERE details IS NOT excluded.details`,
            [details.invitation ? details.ownerId : OWN_HOUSEHOLD, newUuid(), JSON.stringify(details)],
          );
          if (changed > 0) tx.touch("households", "sync");
        }
      }, "server"),
    async endLapsedCare() {
      const lapsed = async (sql: Sql): Promise<Sharing[]> =>
        (await readSharing(sql)).filter(({ details }) => hasLapsed(details, now()));
      if ((await read(lapsed)).length === 0) return;
      await write(async (tx) => {
        for (const household of await lapsed(tx)) await leave(tx, household, now());
      });
    },
    chooseAlerts: (householdId, alerts) =>
      change("UPDATE households SET alerts = ? WHERE id = ?", [alerts, householdId]),
    setCanAlert: (canAlert) => change("UPDATE device SET can_alert = ?1 WHERE can_alert <> ?1", [Number(canAlert)]),
    async endedCare() {
      const rows = await read((sql) =>
        sql.all<{ id: number; notice: string }>("SELECT id, notice FROM ended_care", []),
      );
      return rows.map(({ id, notice }) => ({ ...(JSON.parse(notice) as EndedCare), id }));
    },
    forgetEndedCare: (id) => change("DELETE FROM ended_care WHERE id = ?", [id]),
  };
}
