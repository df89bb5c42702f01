import {
  describeLimits,
  describePet,
  describeStep,
  formatWeight,
  hasEnded,
  isMedicine,
  isRunning,
  readingsOf,
  type Reminder,
} from "@senior-pet-care/core";
import { URGENT_SIGN_LABELS } from "@/calls/wording";
import { formatDate } from "@/ui/format";
import { html, section, table, typed, type Content, type Html } from "./html";
import type { Report } from "./read-report";

function scheduleRows(reminders: Reminder[], { now, today }: Report): Content[][] {
  return reminders.map((reminder) => [
    html`<b>${typed(reminder.title)}</b>`,
    [
      !reminder.enabled && html`<b>Paused.</b>`,
      reminder.regimen.filter((step) => !hasEnded(step, today)).map((step) => typed(describeStep(step, reminder, now))),
    ],
    typed(reminder.instructions),
  ]);
}

/** The first page: what someone needs to look after the pet today. */
export function carePage(report: Report): Html {
  const { pet, photo, today, now, year, history, clinics, weightUnit } = report;
  const running = history.reminders
    .filter((reminder) => pet.diedOn === null && isRunning(reminder, now))
    .sort((a, b) => a.title.localeCompare(b.title));
  const weighIn = readingsOf(year, "weight").at(-1);
  const facts = [
    describePet(pet, today),
    pet.breed,
    pet.birthDate && `born ${formatDate(pet.birthDate)}`,
    pet.diedOn && `died ${formatDate(pet.diedOn)}`,
    weighIn && `${formatWeight(weighIn.value, weightUnit)} on ${formatDate(weighIn.date)}`,
  ];
  const medicines = table(
    ["Medicine", "How much, and when", "Instructions"],
    scheduleRows(running.filter(isMedicine), report),
  );
  const others = scheduleRows(
    running.filter((reminder) => !isMedicine(reminder)),
    report,
  );
  return html`<header>
      ${photo && html`<img alt="" src="data:image/jpeg;base64,${photo}" />`}
      <div>
        <h1 dir="auto">${pet.name}</h1>
        <p>${facts.filter(Boolean).join(" · ")}</p>
        <p class="quiet">Care sheet, as of ${formatDate(today)}</p>
      </div>
    </header>
    ${[
      section("Conditions", typed(pet.conditions) || "None noted"),
      section("Current medicines", medicines || "None"),
      section("Readings and appointments", table(["What", "When", "Instructions"], others)),
      section("Glucose limits from the vet", pet.glucoseLimits && describeLimits(pet.glucoseLimits)),
      section("Care plan", typed(pet.carePlan)),
      section("If you are worried", [
        clinics.map(({ label, phone }) => html`<p>Call ${label}: <b dir="ltr">${phone}</b></p>`),
        html`<p>Go to a clinic at once for any of these:</p>
          <ul>
            ${Object.values(URGENT_SIGN_LABELS).map((sign) => html`<li>${sign}</li>`)}
          </ul>`,
        html`<p>If a dose was missed, ask a vet before you make it up.</p>`,
      ]),
    ]}`;
}
