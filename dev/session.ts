import Constants from "expo-constants";
import { create } from "zustand";
import { createServices, type Services } from "@/composition/createServices";
import type { Adapters } from "@/domain/ports/adapters";
import type { KeyValueStorage } from "@/domain/ports/storage";
import { createAppLifecycle } from "@/infrastructure/appLifecycle";
import { createHaptics } from "@/infrastructure/haptics";
import { createAsyncStorage } from "@/infrastructure/storage/asyncStorage";
import { createWakeLock } from "@/infrastructure/wakeLock";
import { createPrefixedStorage } from "./prefixedStorage";
import { seedSampleHistory } from "./sampleHistory";
import { SCENARIOS, type Scenario, type ScenarioName } from "./scenarios";
import { createSimulator, type Simulator } from "./simulator/createSimulator";

/** One run of the app against one scenario's simulator. */
export interface Session {
  scenarioName: ScenarioName;
  simulator: Simulator;
  adapters: Adapters;
  services: Services;
  /** Distinguishes launches, so that each one mounts a new component tree. */
  launchCount: number;
}

export const useSession = create<Session | null>(() => null);

/** Each scenario has its own keys, which the release entry on the same phone never reads. */
function getScenarioStorage(scenarioName: ScenarioName): KeyValueStorage {
  return createPrefixedStorage(createAsyncStorage(), `simulator/${scenarioName}/`);
}

async function deleteStoredData(scenarioName: ScenarioName): Promise<void> {
  const storage = getScenarioStorage(scenarioName);
  await storage.removeItems(await storage.listKeys());
}

function launchApp(session: Omit<Session, "services" | "launchCount">): void {
  const previous = useSession.getState();
  previous?.services.dispose();
  const services = createServices(session.adapters);
  void services.launch();
  useSession.setState(
    { ...session, services, launchCount: (previous?.launchCount ?? 0) + 1 },
    true,
  );
}

export async function startScenario(scenarioName: ScenarioName): Promise<void> {
  const scenario: Scenario = SCENARIOS[scenarioName];
  if (scenario.isFreshInstall) await deleteStoredData(scenarioName);

  const storage = getScenarioStorage(scenarioName);
  const { simulator, adapters } = createSimulator({
    isEnableRequestAccepted: true,
    ...scenario.options,
    storageBackend: createPrefixedStorage(storage, "app/"),
    secureStorageBackend: createPrefixedStorage(storage, "secure/"),
  });
  if (scenarioName === "default") await seedSampleHistory(adapters.storage);
  scenario.addDevices(simulator);
  Object.assign(globalThis, { simulator });

  const haptics = createHaptics();
  const wakeLock = createWakeLock();
  launchApp({
    scenarioName,
    simulator,
    adapters: {
      ...adapters,
      appVersion: Constants.expoConfig?.version ?? adapters.appVersion,
      haptics: {
        playHaptic(kind) {
          for (const target of [adapters.haptics, haptics]) target.playHaptic(kind);
        },
      },
      wakeLock: {
        setScreenAwake(isAwake) {
          for (const target of [adapters.wakeLock, wakeLock]) target.setScreenAwake(isAwake);
        },
      },
    },
  });
}

/** Restarts the app while the units, the phone's state and the stored data stay as they are. */
export function relaunchApp(): void {
  const session = useSession.getState();
  if (session) launchApp(session);
}

export async function clearStoredData({ scenarioName, services }: Session): Promise<void> {
  // Disposal comes first, because it can save pending data.
  services.dispose();
  await deleteStoredData(scenarioName);
  await startScenario(scenarioName);
}

/** The real app state and the panel's switch set the same value, and the latest change wins. */
export function forwardAppLifecycle(): void {
  createAppLifecycle().observeForeground((isForeground) =>
    useSession.getState()?.simulator.setForeground(isForeground),
  );
}
