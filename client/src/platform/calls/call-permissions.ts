import { requestRecordingPermissionsAsync } from "expo-audio";
import { Camera } from "expo-camera";
import { getPermissionsAsync, requestPermissionsAsync } from "expo-notifications";
import { PermissionsAndroid, Platform } from "react-native";
import type { Access, CallAccess } from "./call-access-types";

const accessOf = ({ granted }: { granted: boolean }): Access => (granted ? "granted" : "denied");

/** A call works without these: it only loses its notification, or Bluetooth headsets. */
async function askForComforts(): Promise<void> {
  // Android 13 reports "denied" before it has ever asked.
  const { granted, canAskAgain } = await getPermissionsAsync();
  if (!granted && canAskAgain) await requestPermissionsAsync();
  if (Platform.OS === "android" && Platform.Version >= 31) {
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT);
  }
}

/** Prompts one at a time, as Android drops a prompt that overlaps another. */
export async function askCallPermissions(withCamera: boolean): Promise<CallAccess> {
  const microphone = accessOf(await requestRecordingPermissionsAsync());
  if (microphone !== "granted") return { microphone, camera: null };
  const camera = withCamera ? accessOf(await Camera.requestCameraPermissionsAsync()) : null;
  await askForComforts();
  return { microphone, camera };
}
