import { Refusal } from "@senior-pet-care/core";
import { useFocusEffect } from "expo-router";
import { startTransition, useCallback, useEffect, useRef, useState } from "react";
import { Unreachable } from "@/api";
import type { Access } from "@/platform/calls/call-access-types";
import { isOnline } from "@/platform/network";
import { ensureAccess, forgetAccess } from "./access";
import { onProblemOutdated, type ProblemCause } from "./problem-expiry";
import { OFFLINE } from "./wording";

export interface DeviceProblem {
  device: "microphone" | "camera";
  access: Exclude<Access, "granted">;
}

export type StartProblem = DeviceProblem | { message: string; cause?: ProblemCause };

/**
 * `required` stops at a refused camera, so that the user can choose voice. `wanted` goes on without it, and
 * `mentioned` also says so.
 */
export type CameraNeed = "none" | "wanted" | "mentioned" | "required";

export interface CallStart {
  isStarting: boolean;
  problem: StartProblem | null;
  /** Asks for the devices, then runs `action`. True if it ran through and was not cancelled. */
  start(camera: CameraNeed, action: () => Promise<void> | void): Promise<boolean>;
  /** Gives up on a permission prompt that is still open, and clears the last problem. */
  cancel(): void;
}

function problemOf(error: unknown): StartProblem {
  if (error instanceof Unreachable && !isOnline()) return { message: OFFLINE };
  if (error instanceof Refusal && error.code === "no-vets") return { message: error.message, cause: "no-vets" };
  if (error instanceof Refusal || error instanceof Unreachable) return { message: error.message };
  forgetAccess();
  return { device: "microphone", access: "unavailable" };
}

async function attempt(
  camera: CameraNeed,
  action: () => Promise<void> | void,
  mayBegin: () => boolean,
): Promise<{ ran: boolean; problem: StartProblem | null }> {
  try {
    const access = await ensureAccess(camera !== "none");
    if (access.microphone !== "granted") {
      return { ran: false, problem: { device: "microphone", access: access.microphone } };
    }
    const problem: StartProblem | null =
      access.camera && access.camera !== "granted" ? { device: "camera", access: access.camera } : null;
    if ((problem && camera === "required") || !mayBegin()) return { ran: false, problem };
    await action();
    return { ran: true, problem: camera === "mentioned" ? problem : null };
  } catch (error) {
    return { ran: false, problem: problemOf(error) };
  }
}

/** The steps that Call, Accept, Join and Available share: permissions first, and a problem that can be explained. */
export function useCallStart(): CallStart {
  const [state, setState] = useState({ isStarting: false, problem: null as StartProblem | null });
  const current = useRef<{ hasBegun: boolean } | null>(null);

  const cancel = useCallback(() => {
    current.current = null;
    setState({ isStarting: false, problem: null });
  }, []);
  // A prompt that is answered after its screen was left must not start a call. One that has begun is seen through.
  useFocusEffect(useCallback(() => () => void (current.current?.hasBegun || cancel()), [cancel]));

  useEffect(() => {
    if (!state.problem) return;
    const clear = (): void => setState((before) => ({ ...before, problem: null }));
    return onProblemOutdated("device" in state.problem ? "device" : (state.problem.cause ?? "other"), clear);
  }, [state.problem]);

  async function start(camera: CameraNeed, action: () => Promise<void> | void): Promise<boolean> {
    if (current.current) return false;
    const mine = { hasBegun: false };
    current.current = mine;
    // Drawn a moment later, so that the request leaves first.
    startTransition(() => setState({ isStarting: true, problem: null }));
    const { ran, problem } = await attempt(camera, action, () => (mine.hasBegun = current.current === mine));
    if (current.current !== mine) return false;
    current.current = null;
    setState({ isStarting: false, problem });
    return ran;
  }

  return { ...state, start, cancel };
}
