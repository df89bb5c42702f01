import type { CalendarDate, RowOf, WeightUnit } from "@senior-pet-care/core";
import type { UseQueryResult } from "@tanstack/react-query";
import { useCallback, useSyncExternalStore } from "react";
import { useStore } from "zustand";
import { currentStore, storeState, type StoreState } from "./current-store";
import { decodePreference, type Preference } from "./preferences";
import { EMPTY_PROFILE, type ProfileFields } from "./profile";
import type { DayRange, HeldPet } from "./reads";
import { useStoreQuery } from "./use-store-query";

export function useStoreStatus(): StoreState["status"] {
  return useStore(storeState, (state) => state.status);
}

export function usePets(): UseQueryResult<HeldPet[]> {
  return useStoreQuery(["pets"], ["pets"], (store) => store.pets());
}

/** Picks from the list that Pet List keeps loaded, so a pet's screens open without a read. */
export function usePet(id: string): UseQueryResult<HeldPet | null> {
  return useStoreQuery(
    ["pets"],
    ["pets"],
    (store) => store.pets(),
    (pets) => pets.find((pet) => pet.id === id) ?? null,
  );
}

export function useReminders(petId?: string): UseQueryResult<RowOf<"reminders">[]> {
  return useStoreQuery(
    ["reminders", "pets"],
    ["reminders"],
    (store) => store.reminders(),
    (all) => all.filter((reminder) => petId === undefined || reminder.petId === petId),
  );
}

export function useLogs(range: DayRange): UseQueryResult<RowOf<"logs">[]> {
  return useStoreQuery(["logs"], ["logs", range], (store) => store.logs(range));
}

export function useLog(petId: string, date: CalendarDate): UseQueryResult<RowOf<"logs"> | null> {
  return useStoreQuery(["logs"], ["log", petId, date], (store) => store.log(petId, date));
}

export function useDoses(range: DayRange): UseQueryResult<RowOf<"doses">[]> {
  return useStoreQuery(["doses"], ["doses", range], (store) => store.doses(range));
}

export function usePreference<Value>(preference: Preference<Value>): [Value, (value: Value) => Promise<void>] {
  const texts = useStore(storeState, (state) => (state.status === "open" ? state.store.preferenceTexts : null));
  const subscribe = useCallback((notify: () => void) => texts?.subscribe(notify) ?? (() => undefined), [texts]);
  const text = useSyncExternalStore(subscribe, () => texts?.getState()[preference.key]);
  const setValue = useCallback((next: Value) => currentStore().setPreference(preference, next), [preference]);
  return [decodePreference(preference, text), setValue];
}

/** Immediate: the user's name, units and clinics are held in memory. */
export function useProfile(): ProfileFields {
  const profile = useStore(storeState, (state) => (state.status === "open" ? state.store.profile : null));
  const subscribe = useCallback((notify: () => void) => profile?.subscribe(notify) ?? (() => undefined), [profile]);
  return useSyncExternalStore(subscribe, () => profile?.getState() ?? EMPTY_PROFILE);
}

export function useWeightUnit(): WeightUnit {
  return useProfile().weightUnit;
}
