import { servicePresses, setServiceJob } from "./foreground-service";
import type { Duty } from "./notice-types";

export const duty: Duty = {
  reach: "always",
  set: (notice) => setServiceJob("duty", notice),
  onGoOffDuty: (listener) => servicePresses.add((press) => press === "go-off-duty" && listener()),
};
