import { profileBody } from "@senior-pet-care/core";
import type { ComponentProps, ReactElement } from "react";
import { clinicPhoneField } from "@/account/clinic-phone";
import { currentStore, useProfile } from "@/store";
import { TextSetting } from "./text-setting";

// A telephone keypad has no letters, and an extension needs some.
const PHONE_INPUT = { autoComplete: "off", autoCapitalize: "none" } as const;

export function OwnerDetails(): ReactElement {
  const profile = useProfile();
  const setting = (
    field: "displayName" | "clinicPhone" | "emergencyPhone",
  ): Pick<ComponentProps<typeof TextSetting>, "value" | "onSave"> => ({
    value: profile[field],
    onSave: (text, opened) => currentStore().save("profiles", { [field]: text }, { [field]: opened }),
  });
  return (
    <>
      <TextSetting
        {...setting("displayName")}
        icon="person-outline"
        label="Your name"
        hint="Vets see this name during a consultation. They never see your e-mail address."
        schema={profileBody.shape.displayName}
        input={{ autoComplete: "name", autoCapitalize: "words" }}
      />
      <TextSetting
        {...setting("clinicPhone")}
        icon="call-outline"
        label="Your clinic's phone"
        hint="Shown when no vet can answer, so that help is one tap away. It may have an extension."
        schema={clinicPhoneField}
        input={PHONE_INPUT}
      />
      <TextSetting
        {...setting("emergencyPhone")}
        icon="medkit-outline"
        label="Emergency clinic's phone"
        hint="A clinic that is open at night, when yours is closed."
        schema={clinicPhoneField}
        input={PHONE_INPUT}
      />
    </>
  );
}
