import type { HouseholdDetails } from "@senior-pet-care/core";
import type { AxiosInstance } from "axios";
import { Unreachable } from "@/api/errors";
import type { Store } from "@/store/create-store";

export interface HouseholdList {
  /** Makes the next `refresh` ask the server. */
  markStale(): void;
  /** Joins and leaves households as the server says, unless nothing suggests a change. */
  refresh(): Promise<void>;
  /** Tells the server how this device alerts for a household, if it has that wrong. */
  reportAlerts(householdId: string): Promise<void>;
}

export function createHouseholdList(store: Store, http: Pick<AxiosInstance, "get" | "put">): HouseholdList {
  let [changes, listedAfter] = [1, 0];

  return {
    markStale: () => void (changes += 1),
    async refresh() {
      const known = changes;
      if (listedAfter === known) return;
      const { data } = await http.get<HouseholdDetails[]>("/households");
      // A captive portal answers with a page of its own.
      if (!Array.isArray(data)) throw new Unreachable();
      await store.takeHouseholds(data);
      listedAfter = known;
    },
    async reportAlerts(householdId) {
      const household = (await store.sharing()).find(({ id }) => id === householdId);
      if (!household?.details || !household.alerts) return;
      const alerts = household.canAlert ? household.alerts : "off";
      if (household.details.phones.find(({ isThis }) => isThis)?.alerts === alerts) return;
      await http.put(`/households/${household.details.ownerId}/alerts`, { alerts });
      changes += 1;
    },
  };
}
