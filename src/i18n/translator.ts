// Hermes has no Intl.PluralRules, which i18next needs for keys with a count.
import "intl-pluralrules";
import { createInstance, type TFunction } from "i18next";
import { en } from "./en";
import { fr } from "./fr";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const LANGUAGES = ["en", "fr"] as const;
export type Language = (typeof LANGUAGES)[number];
export type Translate = TFunction;

const i18n = createInstance();
void i18n.init({
  lng: "en",
  resources: { en: { translation: en }, fr: { translation: fr } },
  initAsync: false,
  // Values are rendered as text, never as markup, so escaping would only corrupt a nickname.
  interpolation: { escapeValue: false },
});

export function getTranslator(language: Language): Translate {
  return i18n.getFixedT(language);
}
