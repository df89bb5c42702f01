import { callAudio } from "@/platform/calls/call-audio";
import { isEngaged } from "../call-state";
import type { CallView } from "../call-types";

export interface CallSound {
  follow(view: CallView | null): void;
  /** Delays the end of the sound, which may be all that keeps an iPhone's app running, until `work` is done. */
  outlast(work: Promise<void>): void;
}

function modeOf({ call, choices }: CallView): "voice" | "video" {
  if ("consultation" in call) return call.consultation.mode;
  return choices.cameraOn ? "video" : "voice";
}

/**
 * Holds the device's call audio from the tap on Call or Accept. Any later, and the user may have left the app, where
 * iOS refuses it, or a connection may have begun under the ring.
 */
export function createCallSound(): CallSound {
  let latest: CallView | null = null;
  let isSounding = false;
  let unfinished = 0;

  function follow(view: CallView | null): void {
    latest = view;
    if (view && isEngaged(view.call)) {
      if (!isSounding) callAudio.start(modeOf(view));
      isSounding = true;
      callAudio.setWaiting(view.link.health.kind === "connecting");
      callAudio.play(view.link.remoteStream);
    } else if (isSounding && unfinished === 0) {
      callAudio.stop();
      isSounding = false;
    }
  }

  return {
    follow,
    outlast(work) {
      unfinished++;
      void work.finally(() => {
        unfinished--;
        follow(latest);
      });
    },
  };
}
