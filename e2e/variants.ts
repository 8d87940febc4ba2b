import { en } from "@/i18n/en";
import { fr } from "@/i18n/fr";

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

export const VARIANTS = [
  {
    name: "light",
    text: en,
    nickname: null,
    options: { colorScheme: "light", locale: "en-GB", viewport: PHONE },
  },
  {
    name: "dark",
    text: en,
    nickname: null,
    options: { colorScheme: "dark", locale: "en-GB", viewport: PHONE },
  },
  {
    name: "french-small",
    text: fr,
    nickname: "Chambre froide boulanger",
    options: { colorScheme: "light", locale: "fr-FR", viewport: SMALL_PHONE },
  },
] as const;

export type Variant = (typeof VARIANTS)[number];
