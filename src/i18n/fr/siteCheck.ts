import type { siteCheck as english } from "../en/siteCheck";
import type { Translation } from "../translation";

export const siteCheck: Translation<typeof english> = {
  title: "Contrôle de site",
  started: "Début {{time}}",
  unitsChecked: "Appareils contrôlés",
  ofTotal: "sur {{total}}",
  readAll: "Tout lire",
  progress: "Lecture {{position}} sur {{total}}",
  faults_one: "{{count}} appareil en défaut",
  faults_other: "{{count}} appareils en défaut",
  readOnly: "Lit chaque appareil. N’envoie aucune commande.",
  section: {
    toCheck: "À contrôler",
    attention: "À examiner",
    checked: "Contrôlés",
    excluded: "Exclus",
  },
  tapToConnect: "Toucher pour ouvrir",
  queued: "En attente",
  reading: "Lecture…",
  pairing: "Association en attente",
  skip: "Passer",
  skipped: "Passé",
  unreadSinceReset: "Non lu depuis son redémarrage",
  scanForMore: "Chercher d’autres appareils",
  noFault: "Aucun défaut",
  resetAt: "redémarré {{time}}",
  exclude: "Exclure {{name}}",
  include: "Inclure {{name}}",
  newCheck: "Nouveau contrôle",
  newCheckTitle: "Commencer un nouveau contrôle\u00A0?",
  newCheckBody:
    "Les résultats de ce contrôle sont supprimés. Les courbes et l’activité sont conservées.",
  notSavedTitle: "Ce contrôle n’est pas enregistré",
  notSavedBody:
    "Il dure jusqu’à la fermeture de Busbar. Libérez de l’espace, ou commencez un nouveau contrôle.",
};
