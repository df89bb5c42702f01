import { MINUTE_MS } from "@senior-pet-care/core";
import { useEffect, type ReactElement } from "react";
import { useStore } from "zustand";
import { account } from "@/account";
import { onVisibilityChange } from "@/platform/foreground";
import { useOnline } from "@/platform/network";
import { Banner } from "@/ui/banner";

/** It is meant for one person, so it goes when they leave the app, or have had time to read it. */
function DeletedBanner(): ReactElement {
  useEffect(() => {
    const timer = setTimeout(account.dismissDeleted, MINUTE_MS);
    const unsubscribe = onVisibilityChange((inFront) => inFront || account.dismissDeleted());
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, []);
  return <Banner tone="success" message="Your account and its data have been deleted." />;
}

export function SignInBanners(): ReactElement {
  const { resident, kept, signedIn, deleted } = useStore(account.state);
  const isOnline = useOnline();
  const keptFor = kept.filter(({ user }) => user.role === "owner").map(({ email }) => email);
  return (
    <>
      {!isOnline && (
        <Banner tone="warning" icon="cloud-offline-outline" title="You're offline" message="Connect to sign in." />
      )}
      {deleted && <DeletedBanner />}
      {resident && !signedIn && (
        <Banner title="Please sign in again" message="Everything that you saved is still on this device." />
      )}
      {keptFor.length > 0 && (
        <Banner
          title="Kept on this device"
          message={`Sign in as ${keptFor.join(" or ")} to send any waiting changes and turn reminders back on.`}
        />
      )}
    </>
  );
}
