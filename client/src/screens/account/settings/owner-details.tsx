import { profileBody } from "@senior-pet-care/core";
import type { ComponentProps, ReactElement } from "react";
import { clinicPhoneField } from "@/account/clinic-phone";
import { currentStore, useProfile } from "@/store";
import { TextSetting } from "./text-setting";

// A telephone keypad has no letters, and an extension needs some.
const PHONE_INPUT = { autoComplete: "off", autoCapitalize: "none" } as const;

function useSetting(
  field: "displayName" | "clinicPhone" | "emergencyPhone",
): Pick<ComponentProps<typeof TextSetting>, "value" | "onSave"> {
  return {
    value: useProfile()[field],
    onSave: (text, opened) => currentStore().save("profiles", { [field]: text }, { [field]: opened }),
  };
}

export function NameSetting(): ReactElement {
  return (
    <TextSetting
      {...useSetting("displayName")}
      icon="person-outline"
      label="Your name"
      hint="Carers see it beside what you record, and vets during a call. Vets never see your e-mail address."
      schema={profileBody.shape.displayName}
      input={{ autoComplete: "name", autoCapitalize: "words" }}
    />
  );
}

export function OwnerDetails(): ReactElement {
  return (
    <>
      <NameSetting />
      <TextSetting
        {...useSetting("clinicPhone")}
        icon="call-outline"
        label="Your clinic's phone"
        hint="Shown when no vet can answer, so that help is one tap away. It may have an extension."
        schema={clinicPhoneField}
        input={PHONE_INPUT}
      />
      <TextSetting
        {...useSetting("emergencyPhone")}
        icon="medkit-outline"
        label="Emergency clinic's phone"
        hint="A clinic that is open at night, when yours is closed."
        schema={clinicPhoneField}
        input={PHONE_INPUT}
      />
    </>
  );
}
