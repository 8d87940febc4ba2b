import { useEffect } from "react";
import { Platform } from "react-native";
import type { Settings } from "@/domain/settings";
import { LANGUAGES } from "@/i18n/translator";

function getBrowserLanguage(): string {
  const languageCodes = navigator.languages.map((tag) => tag.slice(0, 2));
  return languageCodes.find((code) => LANGUAGES.some((language) => language === code)) ?? "en";
}

/** Keeps the page's `lang` attribute, which selects a screen reader's voice, on the app's language. */
export function usePageLanguage(setting: Settings["language"]): void {
  useEffect(() => {
    if (Platform.OS !== "web") return;
    document.documentElement.lang = setting === "auto" ? getBrowserLanguage() : setting;
  }, [setting]);
}
