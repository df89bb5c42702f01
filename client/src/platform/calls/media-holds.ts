import { requireNativeModule, type NativeModule } from "expo";
import { AppState } from "react-native";
import type { Holds } from "./create-open-media";

type Interruptions = InstanceType<
  typeof NativeModule<{ onAudioInterruption: (event: { interrupted: boolean }) => void }>
>;

/** iOS freezes the camera of an app in the background, and gives the microphone to a phone call. */
export function watchHolds(listener: (holds: Holds) => void): () => void {
  let holds: Holds = { camera: false, microphone: false };
  const report = (change: Partial<Holds>): void => listener((holds = { ...holds, ...change }));
  const subscriptions = [
    requireNativeModule<Interruptions>("AudioInterruptions").addListener("onAudioInterruption", ({ interrupted }) =>
      report({ microphone: interrupted }),
    ),
    AppState.addEventListener("change", (state) => {
      // iOS does not always report an interruption's end, so WebRTC also takes its audio back at this moment.
      if (state === "active") report({ camera: false, microphone: false });
      if (state === "background") report({ camera: true });
    }),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
