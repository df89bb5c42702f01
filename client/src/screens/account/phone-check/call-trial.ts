import { Refusal, SECOND_MS } from "@senior-pet-care/core";
import { testCapture, testRelay, type CaptureResult } from "@/calls/self-test/self-tests";
import type { Access } from "@/platform/calls/call-access-types";
import { askCallPermissions } from "@/platform/calls/call-permissions";
import { refused, type Finding } from "./finding";

const [MICROPHONE, CAMERA, RELAY] = ["Microphone", "Camera", "Connection through the relay"];

const fail = (label: string, detail: string): Finding => ({ label, status: "fail", detail });
const pass = (label: string, detail: string): Finding => ({ label, status: "pass", detail });

export const UNTESTED_CALLS: Finding[] = [
  { label: MICROPHONE, status: "untested", detail: "Listens for a few seconds. Nothing leaves this device." },
  { label: CAMERA, status: "untested", detail: "Checks that it gives a moving picture." },
  { label: RELAY, status: "untested", detail: "Checks that this network lets a call through." },
];

export const RUNNING_CALLS: Finding[] = [
  { label: MICROPHONE, status: "running", detail: "Say a few words." },
  { label: CAMERA, status: "running", detail: "Opening the camera…" },
  { label: RELAY, status: "running", detail: "Connecting…" },
];

function withoutAccess(label: string, access: Exclude<Access, "granted">): Finding {
  if (access === "denied") return refused(label);
  if (access === "insecure") return fail(label, "A browser offers it only on an https:// address, or on localhost.");
  return fail(label, "It would not open. Check that one is connected, and that no other app is using it.");
}

function captureFindings({ connected, heard, picture }: CaptureResult): [Finding, Finding] {
  if (!connected) {
    const detail = "A test call inside this device did not connect. Join a network, turn off any VPN, and try again.";
    return [fail(MICROPHONE, detail), fail(CAMERA, detail)];
  }
  return [
    heard
      ? pass(MICROPHONE, "It picked up sound.")
      : fail(MICROPHONE, "It picked up nothing. Try again, and speak up."),
    picture
      ? pass(CAMERA, `It gave a moving picture, ${picture.width} by ${picture.height}.`)
      : fail(CAMERA, "It gave no moving picture. Close any other app that uses it, and try again."),
  ];
}

async function checkDevices(signal: AbortSignal): Promise<Finding[]> {
  const { microphone, camera } = await askCallPermissions(true);
  const cameraUntested: Finding = {
    label: CAMERA,
    status: "untested",
    detail: "It is tested once the microphone works.",
  };
  if (microphone !== "granted") return [withoutAccess(MICROPHONE, microphone), cameraUntested];
  try {
    const [sound, picture] = captureFindings(await testCapture(camera === "granted", signal));
    return [sound, camera && camera !== "granted" ? withoutAccess(CAMERA, camera) : picture];
  } catch (error) {
    return [fail(MICROPHONE, `The test stopped: ${reasonOf(error)}`), cameraUntested];
  }
}

async function checkRelay(signal: AbortSignal): Promise<Finding> {
  try {
    const result = await testRelay(signal);
    if (result.kind === "connected")
      return pass(RELAY, `Connected in ${(result.afterMs / SECOND_MS).toFixed(1)} seconds.`);
    if (result.kind === "no-relay")
      return { label: RELAY, status: "note", detail: "This server has no relay, so calls connect directly." };
    return fail(RELAY, "No connection. Try another network, and tell the service if that fails too.");
  } catch (error) {
    return fail(RELAY, error instanceof Refusal ? error.message : `The test stopped: ${reasonOf(error)}`);
  }
}

/** react-native-webrtc rejects with objects that are not errors. */
function reasonOf(error: unknown): string {
  return error instanceof Object && "message" in error ? String(error.message) : String(error);
}

/** It prompts for the microphone and camera, and never rejects: a failure is a finding. */
export async function runCallTrial(signal: AbortSignal): Promise<Finding[]> {
  const [devices, relay] = await Promise.all([checkDevices(signal), checkRelay(signal)]);
  return [...devices, relay];
}
