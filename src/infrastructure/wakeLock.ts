import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import type { WakeLock } from "@/domain/ports/platform";
import { ignoreRejection } from "./ignoreRejection";

const WAKE_LOCK_TAG = "busbar-connection";

export function createWakeLock(): WakeLock {
  return {
    setScreenAwake(isAwake) {
      const updateWakeLock = isAwake ? activateKeepAwakeAsync : deactivateKeepAwake;
      ignoreRejection(updateWakeLock(WAKE_LOCK_TAG));
    },
  };
}
