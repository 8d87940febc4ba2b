import type { scan as english } from "../en/scan";
import type { Translation } from "../translation";

export const scan: Translation<typeof english> = {
  title: "Appareils",
  scanning: "Recherche…",
  lastScan: "Scan {{age}}",
  stopped: "Recherche arrêtée",
  scanAgain: "Relancer la recherche",
  filter: "Type d’appareil",
  all: "Tous",
  section: { remembered: "Mémorisés", nearby: "À proximité", notInRange: "Hors de portée" },
  remembered: "mémorisé",
  signalBars: "signal {{barCount}} sur 4",
  outOfDate: "non détecté récemment",
  lastReading: "Dernier relevé {{age}}",
  lastConnected: "Dernière connexion {{age}}",
  searchingTitle: "Recherche de vos appareils",
  searchingBody: "Les inverseurs, onduleurs et pompes s’affichent ici dès qu’ils sont trouvés.",
  emptyTitle: "Aucun appareil compatible trouvé.",
  emptyBody: "Vérifiez que l’appareil est sous tension et à moins de 10\u00A0m environ.",
  filterEmptyTitle: "Aucun {{type}} à proximité",
  filterEmptyBody: "Choisissez Tous pour voir les autres appareils trouvés.",
  locationOffTitle: "La localisation est désactivée",
  locationOffBody:
    "Cette version d’Android ne trouve les appareils Bluetooth que si la localisation est activée.",
  turnOnLocation: "Activer la localisation",
  failedTitle: "La recherche n’a pas démarré",
  failedBody:
    "Attendez trente secondes et relancez. Si l’échec persiste, désactivez puis réactivez le Bluetooth.",
};
