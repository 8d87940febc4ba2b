import type { common as english } from "../en/common";
import type { Translation } from "../translation";

export const common: Translation<typeof english> = {
  cancel: "Annuler",
  close: "Fermer",
  back: "Retour",
  save: "Enregistrer",
  openSettings: "Ouvrir les réglages",
  openBluetoothSettings: "Réglages Bluetooth",
  trends: "Courbes",
  activity: "Activité",
  deviceType: { SAC: "Inverseur", AESB: "Onduleur", SAPS: "Pompe" },
  source: { GRID: "Réseau", SOLAR: "Solaire", GEN: "Groupe", HOUSE: "Maison" },
  onSource: { GRID: "Sur Réseau", SOLAR: "Sur Solaire", GEN: "Sur Groupe", HOUSE: "Sur Maison" },
  wasOnSource: {
    GRID: "Était sur Réseau",
    SOLAR: "Était sur Solaire",
    GEN: "Était sur Groupe",
    HOUSE: "Était sur Maison",
  },
  switch: {
    inverter: "Onduleur",
    generator: "Groupe",
    fan: "Ventilateur",
    alarm: "Alarme",
    power: "Alimentation",
  },
  state: { on: "Marche", off: "Arrêt", running: "En marche", stopped: "À l’arrêt" },
  reading: {
    vin: "Tension d’entrée",
    vout: "Tension de sortie",
    tempC: "Température",
    batteryPct: "Batterie",
  },
  severity: { hot: "Chaud", veryHot: "Très chaud", low: "Faible", batteryLow: "Batterie faible" },
  faultCode: "Code défaut {{code}}",
  spokenUnit: { volts: "volts", percent: "pour cent", C: "degrés Celsius", F: "degrés Fahrenheit" },
  age: {
    now: "à l’instant",
    seconds: "il y a {{count}} s",
    minutes: "il y a {{count}} min",
    hours: "il y a {{count}} h",
    days_one: "il y a {{count}} jour",
    days_other: "il y a {{count}} jours",
  },
  toast: {
    saveFailed: "Enregistrement impossible",
    saveFailedDetail: "Libérez de l’espace sur ce téléphone, puis réessayez.",
    saveBlockedDetail: "Les données enregistrées sont illisibles. Voir Réglages.",
    deviceForgotten: "Appareil oublié",
    deviceForgottenDetail: "L’association reste dans les réglages Bluetooth du téléphone.",
  },
  recovery: {
    title: "Un problème est survenu",
    body: "Busbar n’a pas pu afficher cet écran et s’est déconnecté. Vos appareils continuent de fonctionner.",
    action: "Relancer Busbar",
  },
};
