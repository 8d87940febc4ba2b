import { useCalendars, useLocales } from "expo-localization";
import { createContext, type ReactElement, type ReactNode, use } from "react";
import type { Settings } from "@/domain/settings";
import { createFormatter, type Formatter } from "./formatter";
import { getTranslator, LANGUAGES, type Language, type Translate } from "./translator";

export interface Locale {
  t: Translate;
  format: Formatter;
}

const LocaleContext = createContext<Locale | null>(null);

export function useLocale(): Locale {
  const locale = use(LocaleContext);
  if (locale === null) throw new Error("useLocale requires a LocaleProvider");
  return locale;
}

function isLanguage(code: string | null): code is Language {
  return LANGUAGES.some((language) => language === code);
}

interface LocaleProviderProps extends Pick<Settings, "language" | "tempUnit"> {
  children: ReactNode;
}

export function LocaleProvider({
  language: languageSetting,
  tempUnit,
  children,
}: LocaleProviderProps): ReactElement {
  const systemLocales = useLocales();
  const uses24hourClock = useCalendars()[0].uses24hourClock ?? true;
  const systemLanguage =
    systemLocales.map(({ languageCode }) => languageCode).find(isLanguage) ?? "en";
  const language = languageSetting === "auto" ? systemLanguage : languageSetting;
  // The phone's regional variant of the language, such as en-GB, decides number and date formats.
  const localeTag =
    systemLocales.find(({ languageCode }) => languageCode === language)?.languageTag ?? language;

  const t = getTranslator(language);
  const format = createFormatter({ t, localeTag, uses24hourClock, tempUnit });
  return <LocaleContext value={{ t, format }}>{children}</LocaleContext>;
}
