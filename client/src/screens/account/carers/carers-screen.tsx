import type { ReactElement } from "react";
import { NameSetting } from "../settings/owner-details";
import { usePets, useProfile, useSharing } from "@/store";
import { Card, Screen } from "@/ui";
import { AlertChoiceField } from "./alert-choice";
import { CareBanners } from "./care-banners";
import { CarersCard } from "./carers-card";
import { HouseholdCard } from "./household-card";
import { InvitationBanners } from "./invitation-banners";
import { useCarers } from "./invitations";

export function CarersScreen(): ReactElement {
  const [own, ...shared] = useSharing();
  const { displayName } = useProfile();
  const hasOwnPets = usePets().data?.some(({ sharedBy }) => !sharedBy);
  const hasCarers = Boolean(useCarers().data?.length);
  // Someone who only looks after others' pets would take an invitation to be for those.
  const isOnlyCarer = shared.length > 0 && !hasOwnPets && !hasCarers;
  return (
    <Screen title="Carers" back="/settings">
      <InvitationBanners />
      <CareBanners asksForChoice={false} />
      {shared.map((household) => (
        <HouseholdCard key={household.id} household={household} />
      ))}
      {!isOnlyCarer && <CarersCard />}
      {own && hasOwnPets && (
        <Card eyebrow="This phone">
          <AlertChoiceField household={own} label="Alerts for your own pets" />
        </Card>
      )}
      {displayName === "" && (
        <Card flush eyebrow="Others see this beside your doses">
          <NameSetting />
        </Card>
      )}
    </Screen>
  );
}
