import { useDiscovery } from "@/composition/selectors";
import { roundAge } from "@/i18n/formatter";

/** Returns the age of `epochMs` at the last list update, rounded so that it changes only with its text. */
export function useAgeSeconds(epochMs: number): number {
  return useDiscovery(({ updatedAt }) => roundAge((updatedAt - epochMs) / 1000));
}
