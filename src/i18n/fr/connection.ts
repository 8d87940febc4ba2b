import type { connection as english } from "../en/connection";
import type { Translation } from "../translation";

export const connection: Translation<typeof english> = {
  stage: { connecting: "Connexion", reading: "Lecture de l’appareil", ready: "Prêt" },
  stageState: { done: "terminé", active: "en cours", waiting: "en attente" },
  pairingHint: "Si votre téléphone demande l’association, acceptez.",
  pairingPending: "Association en attente. Acceptez la demande sur votre téléphone.",
  retry: "Réessayer",
  reconnect: "Reconnecter",
  disconnect: "Déconnecter",
  connected: "Connecté",
  reconnecting: "Reconnexion",
  attempt: "{{attempt}}/{{total}}",
  disconnected: "Déconnecté",
  lostTitle: "Connexion perdue",
  lostBody: "Rapprochez-vous. Les commandes sont désactivées en attendant.",
  resumingTitle: "Nouvelle connexion",
  resetTitle: "L’appareil redémarre",
  resetBody: "Busbar se reconnecte dans quelques secondes.",
  shutdownTitle: "L’appareil s’éteint",
  shutdownBody: "Il va se déconnecter dans un instant.",
  pairingRequired: "Association sécurisée requise",
  pairingRequiredBody: "Associez l’appareil pour le commander.",
  pairingLostBody:
    "L’association est perdue. Oubliez cet appareil dans les réglages Bluetooth du téléphone, puis associez-le.",
  pair: "Associer",
  error: {
    timeout: {
      title: "L’appareil n’a pas répondu",
      remedy:
        "Rapprochez-vous et vérifiez qu’il est sous tension. Si un autre téléphone y est connecté, déconnectez-le d’abord.",
    },
    connectFailed: {
      title: "Connexion impossible",
      remedy:
        "Rapprochez-vous et vérifiez que l’appareil est sous tension et qu’aucun autre téléphone n’y est connecté.",
    },
    linkLost: {
      title: "Connexion perdue",
      remedy:
        "Rapprochez-vous et vérifiez que l’appareil est sous tension. Si cela persiste, oubliez-le dans les réglages Bluetooth du téléphone.",
    },
    noStatus: {
      title: "Aucun relevé reçu",
      remedy:
        "L’appareil s’est connecté mais n’envoie rien. Réessayez, et contactez votre installateur si cela persiste.",
    },
    bluetoothOff: {
      title: "Le Bluetooth est désactivé",
      remedy: "Activez le Bluetooth et réessayez.",
    },
    unauthorized: {
      title: "Autorisation désactivée",
      remedy: "Autorisez le Bluetooth pour Busbar dans les réglages du téléphone.",
    },
    pairingLost: {
      title: "L’appareil a perdu son association",
      remedy:
        "Dans les Réglages du téléphone, choisissez Bluetooth et oubliez cet appareil. Reconnectez-vous ensuite pour l’associer.",
    },
    unsupportedFirmware: {
      title: "Micrologiciel non pris en charge",
      remedy:
        "Busbar ne peut pas lire cet appareil. Mettez l’application à jour, ou consultez votre installateur.",
    },
  },
};
