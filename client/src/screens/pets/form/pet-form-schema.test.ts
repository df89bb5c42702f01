import { petSchema } from "@senior-pet-care/core";
import { describe, expect, it } from "vitest";
import { petFormSchema, petFormValues, type PetFormBasis } from "./pet-form-schema";

const blank: PetFormBasis = { pet: null, today: "2026-09-01", unit: "kg" };
const pet = petSchema.parse({
  id: "5b0f6f0e-6c0a-4d53-9a55-0c6f3f6f1a11",
  name: "Miso",
  species: "cat",
  estimatedAgeYears: 12,
  ageEstimatedOn: "2025-03-01",
  weightKg: 4.123456,
  createdAt: "2025-03-01T09:00:00Z",
  updatedAt: "2025-03-01T09:00:00Z",
});

const editedDetails = (opened, details) =>
  Object.fromEntries(Object.entries(details).filter(([field, value]) => value !== opened[field]));

describe("the pet form", () => {
  it("shows an estimate as it has grown, and changes nothing if saved untouched", () => {
    const basis: PetFormBasis = { ...blank, pet, unit: "lb" };
    const values = petFormValues(basis);
    expect(values).toMatchObject({ age: { given: "years", years: "13.5" }, weightKg: "9.09" });
    expect(editedDetails(pet, petFormSchema(basis).parse(values))).toEqual({});
  });

  it("dates a new estimate today, and drops it for a birth date", () => {
    const basis = { ...blank, pet };
    const withAge = (age: object) => {
      const values = petFormValues(basis);
      return editedDetails(pet, petFormSchema(basis).parse({ ...values, age: { ...values.age, ...age } }));
    };
    expect(withAge({ years: "١٤,٥" })).toEqual({ estimatedAgeYears: 14.5, ageEstimatedOn: "2026-09-01" });
    expect(withAge({ given: "birthDate", birthDate: "2012-06-01" })).toEqual({
      birthDate: "2012-06-01",
      estimatedAgeYears: null,
      ageEstimatedOn: null,
    });
  });

  it.each([
    [{ given: "birthDate", birthDate: "2026-09-02", years: "" }, "age.birthDate"],
    [{ given: "years", birthDate: "", years: "400" }, "age.years"],
    [{ given: "years", birthDate: "", years: "old" }, "age.years"],
  ])("reports every bad field at once (%j)", (age, ageField) => {
    const values = { ...petFormValues(blank), name: " ", age, weightKg: "x", conditions: "é".repeat(501) };
    const { error } = petFormSchema(blank).safeParse(values);
    expect(error?.issues.map((issue) => issue.path.join("."))).toEqual([
      "name",
      "species",
      ageField,
      "weightKg",
      "conditions",
    ]);
  });
});
