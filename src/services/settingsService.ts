import { z } from "zod/v3";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { KeyValueStorage } from "@/domain/ports/storage";
import {
  DEFAULT_SETTINGS,
  LANGUAGE_SETTINGS,
  type Settings,
  TEMPERATURE_UNITS,
  THEME_SETTINGS,
} from "@/domain/settings";
import {
  createStoredDocument,
  type StorageProblem,
  type StoredItems,
} from "./storage/storedDocument";
import type { ToastService } from "./toastService";

export const SETTINGS_KEY = "busbar.settings";

/** A missing or damaged field takes its default and leaves the other fields intact. */
const settingsSchema = z.object({
  tempUnit: z.enum(TEMPERATURE_UNITS).catch(DEFAULT_SETTINGS.tempUnit),
  haptics: z.boolean().catch(DEFAULT_SETTINGS.haptics),
  theme: z.enum(THEME_SETTINGS).catch(DEFAULT_SETTINGS.theme),
  language: z.enum(LANGUAGE_SETTINGS).catch(DEFAULT_SETTINGS.language),
  keepScreenOn: z.boolean().catch(DEFAULT_SETTINGS.keepScreenOn),
  launchDeviceId: z.string().nullable().catch(DEFAULT_SETTINGS.launchDeviceId),
  wasPermissionRequested: z.boolean().catch(DEFAULT_SETTINGS.wasPermissionRequested),
});

export interface SettingsState extends Settings {
  storageProblem: StorageProblem | null;
}

export interface SettingsService {
  store: StoreApi<SettingsState>;
  loadSettings(items: StoredItems): void;
  /** Applies `changes` at once. After a failed save they last until the app closes. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
  eraseDamagedSettings(): Promise<void>;
}

export function createSettingsService({
  storage,
  toasts,
}: {
  storage: KeyValueStorage;
  toasts: ToastService;
}): SettingsService {
  const store = createStore<SettingsState>(() => ({ ...DEFAULT_SETTINGS, storageProblem: null }));
  // The document holds the raw fields, so that a save keeps those that this version cannot read.
  const document = createStoredDocument({
    storage,
    key: SETTINGS_KEY,
    schema: z.record(z.unknown()),
    emptyData: {},
  });
  /** Every save includes all changes since launch, so it also stores those whose save failed. */
  let changesSinceLaunch: Partial<Settings> = {};

  async function updateSettings(changes: Partial<Settings>): Promise<void> {
    store.setState(changes);
    changesSinceLaunch = { ...changesSinceLaunch, ...changes };
    const isSaved = await document.saveData((fields) => ({ ...fields, ...changesSinceLaunch }));
    if (!isSaved) toasts.showToast({ kind: "saveFailed" });
  }

  return {
    store,
    updateSettings,
    loadSettings(items) {
      document.loadData(items);
      store.setState({
        ...settingsSchema.parse(document.getData()),
        storageProblem: document.getProblem(),
      });
    },
    async eraseDamagedSettings() {
      await document.eraseDamagedData();
      store.setState({ storageProblem: document.getProblem() });
      await updateSettings({});
    },
  };
}
