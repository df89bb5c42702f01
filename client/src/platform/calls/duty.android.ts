import { servicePresses, setServiceJob } from "./foreground-service";
import type { Duty } from "./notification-types";

export const duty: Duty = {
  reach: "always",
  set: (notification) => setServiceJob("duty", notification),
  onGoOffDuty: (listener) => servicePresses.add((press) => press === "go-off-duty" && listener()),
};
