export const settings = {
  title: "Settings",
  display: "Display",
  temperature: "Temperature",
  theme: "Theme",
  themeOption: { auto: "Auto", light: "Light", dark: "Dark" },
  language: "Language",
  languageOption: { auto: "Auto", en: "EN", fr: "FR" },
  languageName: { auto: "Auto", en: "English", fr: "Français" },
  whileConnected: "While connected",
  haptics: "Haptics",
  keepScreenOn: "Keep screen on",
  rememberedDevices: "Remembered devices",
  noneRemembered: "No remembered devices",
  noneRememberedDetail: "Rename a unit, or choose Remember in its menu.",
  connectsAtLaunch: "Connects at launch",
  forgetAll: "Forget all remembered devices",
  forgetAllTitle: "Forget all devices?",
  forgetAllBody:
    "All nicknames, stars and history, and the site check, are deleted from this phone. Pairings stay in your phone's Bluetooth settings.",
  forgetAllAction: "Forget all",
  about: "About",
  version: "Version {{version}}",
  privacy: "Everything stays on this phone",
  privacyDetail:
    "Nicknames, settings, readings and activity are stored here only. Busbar has no account, uses no internet and collects nothing.",
  storageProblem: {
    readFailed: {
      title: "Saved data couldn't be opened",
      body: "It is untouched, and changes aren't being saved. Close Busbar and open it again.",
    },
    damaged: {
      title: "Some saved data is damaged",
      body: "It is untouched, and changes to it aren't being saved. Erase it to save again.",
    },
    newerFormat: {
      title: "Saved data is from a newer Busbar",
      body: "It is untouched, and changes aren't being saved. Update the app to use it.",
    },
  },
  erase: "Erase",
  eraseTitle: "Erase the damaged data?",
  eraseBody:
    "The nicknames or settings that can't be read are deleted from this phone. Everything else stays.",
} as const;
