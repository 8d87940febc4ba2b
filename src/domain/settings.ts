export const TEMPERATURE_UNITS = ["C", "F"] as const;
export type TemperatureUnit = (typeof TEMPERATURE_UNITS)[number];

export const THEME_SETTINGS = ["auto", "light", "dark"] as const;
export const LANGUAGE_SETTINGS = ["auto", "en", "fr"] as const;

export interface Settings {
  tempUnit: TemperatureUnit;
  haptics: boolean;
  theme: (typeof THEME_SETTINGS)[number];
  language: (typeof LANGUAGE_SETTINGS)[number];
  keepScreenOn: boolean;
  /** The unit to connect to at launch. */
  launchDeviceId: string | null;
  /** iOS prompts on the first use of Bluetooth, so launch may use it only after a first request. */
  wasPermissionRequested: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  tempUnit: "C",
  haptics: true,
  theme: "auto",
  language: "auto",
  keepScreenOn: false,
  launchDeviceId: null,
  wasPermissionRequested: false,
};

export function convertTemperature(tempC: number, unit: TemperatureUnit): number {
  return unit === "F" ? (tempC * 9) / 5 + 32 : tempC;
}
