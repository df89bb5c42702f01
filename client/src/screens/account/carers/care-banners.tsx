import { calendarDaysBetween, describeDay, isLiving, listInWords, upcomingDoses } from "@senior-pet-care/core";
import type { ReactElement } from "react";
import { useNow } from "@/reminders";
import { ownerNameOf, useEndedCare, usePets, useReminders, useSharing, useToday, type Sharing } from "@/store";
import { Banner, Button, ErrorState, formatDate, useAttempt } from "@/ui";
import { ALERT_OPTIONS, chooseAlerts } from "./alert-choice";
import { alertGap } from "./alert-cover";
import { EndedCareBanner } from "./ended-care-banner";

/** How many days ahead the end of someone's alerts is announced. */
const WARNING_DAYS = 1;

function AlertQuestion({ household }: { household: Sharing }): ReactElement {
  const { failure, attempt } = useAttempt();
  return (
    <Banner
      tone="warning"
      icon="notifications-outline"
      title={`Should this phone alert for ${ownerNameOf(household)}'s pets?`}
      message="Nothing alerts until you choose. You can change it in Settings, under Carers."
    >
      {ALERT_OPTIONS.map(({ value, meaning }) => (
        <Button
          key={value}
          label={meaning}
          variant={value === "on-time" ? "teal" : "outline"}
          onPress={() => attempt(() => chooseAlerts(household.id, value))}
        />
      ))}
      {failure && <ErrorState message={failure} />}
    </Banner>
  );
}

function LastDayBanner({ household }: { household: Sharing }): ReactElement | null {
  const today = useToday();
  const until = household.details?.invitation?.until;
  if (!until || calendarDaysBetween(today, until) > WARNING_DAYS) return null;
  return (
    <Banner
      title={`Your last day with ${ownerNameOf(household)}'s pets is ${describeDay(until, today)}`}
      message="After it, they and their alerts leave this phone. Be online before it ends, so that all you record is sent."
    />
  );
}

/** Warns the owner of courses for which nobody's phone alerts, now or from tomorrow. */
function UnalertedCourses({ household }: { household: Sharing }): ReactElement | null {
  const today = useToday();
  const now = useNow();
  const [pets, reminders] = [usePets().data ?? [], useReminders().data ?? []];
  const { failure, attempt } = useAttempt();
  const gap = alertGap(household);
  if (gap === null || (gap !== "none" && calendarDaysBetween(today, gap) > WARNING_DAYS)) return null;
  const courses = pets.flatMap((pet) =>
    reminders
      .filter((it) => it.petId === pet.id && !pet.sharedBy && isLiving(pet) && !upcomingDoses(it, now).next().done)
      .map(({ title }) => `${pet.name}'s ${title}`),
  );
  if (courses.length === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="notifications-off-outline"
      title={gap === "none" ? "Nobody's phone alerts" : `After ${formatDate(gap)}, nobody's phone alerts`}
      message={`No one will be reminded of ${listInWords(courses)}.`}
      action={{ label: "Alert on this phone", onPress: () => attempt(() => chooseAlerts(household.id, "on-time")) }}
    >
      {failure && <ErrorState message={failure} />}
    </Banner>
  );
}

/** What anyone who shares the care of a pet must know before they rely on their alerts. */
export function CareBanners({ asksForChoice = true }: { asksForChoice?: boolean }): ReactElement {
  const [own, ...shared] = useSharing();
  return (
    <>
      {useEndedCare().map((ended) => (
        <EndedCareBanner key={ended.id} {...ended} />
      ))}
      {shared.map((household) =>
        household.alerts === null && asksForChoice ? (
          <AlertQuestion key={household.id} household={household} />
        ) : (
          <LastDayBanner key={household.id} household={household} />
        ),
      )}
      {own && <UnalertedCourses household={own} />}
    </>
  );
}
