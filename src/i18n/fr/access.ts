import type { access as english } from "../en/access";
import type { Translation } from "../translation";

export const access: Translation<typeof english> = {
  title: "Pilotez votre énergie depuis votre téléphone",
  reason: {
    nearbyDevices:
      "Busbar a besoin de l’autorisation Appareils à proximité pour trouver vos appareils en Bluetooth.",
    location:
      "Sur cette version d’Android, la recherche Bluetooth exige l’autorisation Position. Busbar ne lit jamais votre position.",
    bluetooth: "Busbar a besoin du Bluetooth pour trouver vos appareils et s’y connecter.",
  },
  deniedTitle: "Autorisation nécessaire",
  blockedTitle: "Autorisation désactivée",
  blockedRemedy: {
    nearbyDevices:
      "Sans elle, Busbar ne trouve pas vos appareils. Ouvrez les réglages, puis Autorisations, et autorisez Appareils à proximité.",
    location:
      "Sans elle, Busbar ne trouve pas vos appareils. Ouvrez les réglages, puis Autorisations, et autorisez Position.",
    bluetooth:
      "Sans elle, Busbar ne trouve pas vos appareils. Ouvrez les réglages et activez le Bluetooth pour Busbar.",
  },
  allow: "Autoriser",
  askAgain: "Redemander",
  offline: "Fonctionne sans Internet",
  private: "Sans compte. Sans suivi.",
  turnOnBluetooth: "Activer le Bluetooth",
  bluetoothOff: "Le Bluetooth est désactivé",
  bluetoothOffBody:
    "Busbar joint vos appareils en Bluetooth. Il reprend dès que le Bluetooth est activé.",
  controlCentre:
    "Ouvrez le centre de contrôle et touchez l’icône Bluetooth. Busbar reprend dès qu’il est activé.",
  unsupportedTitle: "Bluetooth indisponible",
  unsupportedBody:
    "Cet appareil ne prend pas en charge le Bluetooth Low Energy. Utilisez un autre téléphone ou une autre tablette.",
};
