import type { settings as english } from "../en/settings";
import type { Translation } from "../translation";

export const settings: Translation<typeof english> = {
  title: "Réglages",
  display: "Affichage",
  temperature: "Température",
  theme: "Thème",
  themeOption: { auto: "Auto", light: "Clair", dark: "Sombre" },
  language: "Langue",
  languageOption: { auto: "Auto", en: "EN", fr: "FR" },
  languageName: { auto: "Auto", en: "English", fr: "Français" },
  whileConnected: "Pendant la connexion",
  haptics: "Vibrations",
  keepScreenOn: "Garder l’écran allumé",
  rememberedDevices: "Appareils mémorisés",
  noneRemembered: "Aucun appareil mémorisé",
  noneRememberedDetail: "Renommez un appareil, ou choisissez Mémoriser dans son menu.",
  connectsAtLaunch: "Connexion au lancement",
  forgetAll: "Oublier tous les appareils",
  forgetAllTitle: "Oublier tous les appareils\u00A0?",
  forgetAllBody:
    "Tous les surnoms, étoiles et historiques, et le contrôle de site, sont supprimés de ce téléphone. Les associations restent dans les réglages Bluetooth.",
  forgetAllAction: "Tout oublier",
  about: "À propos",
  version: "Version {{version}}",
  privacy: "Tout reste sur ce téléphone",
  privacyDetail:
    "Surnoms, réglages, relevés et activité ne sont enregistrés qu’ici. Busbar n’a pas de compte, n’utilise pas Internet et ne collecte rien.",
  storageProblem: {
    readFailed: {
      title: "Données impossibles à ouvrir",
      body: "Elles sont intactes, et les changements ne sont pas enregistrés. Fermez Busbar, puis rouvrez-le.",
    },
    damaged: {
      title: "Des données sont endommagées",
      body: "Elles sont conservées, et leurs changements ne sont pas enregistrés. Effacez-les pour reprendre.",
    },
    newerFormat: {
      title: "Données d’une version plus récente",
      body: "Elles sont intactes, et les changements ne sont pas enregistrés. Mettez l’application à jour.",
    },
  },
  erase: "Effacer",
  eraseTitle: "Effacer les données endommagées\u00A0?",
  eraseBody:
    "Les surnoms ou réglages illisibles sont supprimés de ce téléphone. Tout le reste est conservé.",
};
