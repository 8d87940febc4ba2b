import type { command as english } from "../en/command";
import type { Translation } from "../translation";

export const command: Translation<typeof english> = {
  applied: {
    source: "Basculé sur {{source}}",
    inverter: { on: "Onduleur en marche", off: "Onduleur arrêté" },
    generator: { on: "Groupe en marche", off: "Groupe arrêté" },
    fan: { on: "Ventilateur en marche", off: "Ventilateur arrêté" },
    alarm: { on: "Alarme activée", off: "Alarme désactivée" },
    power: { on: "Alimentation en marche", off: "Alimentation coupée" },
  },
  accepted: {
    source: "Bascule sur {{source}} acceptée",
    inverter: { on: "Démarrage de l’onduleur accepté", off: "Arrêt de l’onduleur accepté" },
    generator: { on: "Démarrage du groupe accepté", off: "Arrêt du groupe accepté" },
    fan: { on: "Démarrage du ventilateur accepté", off: "Arrêt du ventilateur accepté" },
    alarm: { on: "Activation de l’alarme acceptée", off: "Désactivation de l’alarme acceptée" },
    power: { on: "Mise en marche acceptée", off: "Coupure acceptée" },
    reset: "Redémarrage accepté",
    shutdown: "Extinction acceptée",
  },
  rejected: "L’appareil a refusé le changement",
  busyDetail: "Il est occupé. Réessayez dans un instant.",
  timeout: "Aucune réponse",
  timeoutDetail: "La commande a pu être exécutée. Vérifiez d’abord les relevés.",
  unknown: "Connexion perdue avant la confirmation",
  unknownDetail: "La commande a pu être exécutée ou non. Vérifiez l’appareil avant de réessayer.",
  insecureDetail: "L’appareil n’a pas pris la commande.",
  generatorStopped: "Démarrez d’abord le groupe",
  deviceShutDown: "Appareil éteint",
  shutdownUnconfirmed: "Extinction non confirmée",
  shutdownUnconfirmedDetail:
    "L’appareil l’a acceptée mais fonctionne peut-être encore. Vérifiez-le.",
  confirm: {
    reset: {
      title: "Redémarrer {{name}}\u00A0?",
      body: "L’appareil redémarre, et ce qu’il alimente peut être coupé un instant. Busbar se reconnecte ensuite.",
      action: "Redémarrer",
    },
    shutdown: {
      title: "Éteindre {{name}}\u00A0?",
      body: "Tout ce qu’il alimente peut être coupé. Cette application ne peut pas le rallumer, et le câblage reste dangereux au toucher.",
      action: "Continuer",
    },
    generatorSupplying: {
      title: "Arrêter le groupe de {{name}}\u00A0?",
      body: "Le groupe électrogène est la source active. Tout ce que cet appareil alimente peut être coupé.",
      action: "Arrêter le groupe",
    },
    inverterSupplying: {
      title: "Arrêter l’onduleur de {{name}}\u00A0?",
      body: "Le solaire est la source active et a besoin de l’onduleur. Tout ce que cet appareil alimente peut être coupé.",
      action: "Arrêter l’onduleur",
    },
    generatorStale: {
      title: "Arrêter le groupe de {{name}}\u00A0?",
      body: "Les relevés sont anciens\u00A0: le groupe est peut-être la source active. Tout ce que cet appareil alimente peut être coupé.",
      action: "Arrêter le groupe",
    },
    inverterStale: {
      title: "Arrêter l’onduleur de {{name}}\u00A0?",
      body: "Les relevés sont anciens\u00A0: le solaire est peut-être la source active. Tout ce que cet appareil alimente peut être coupé.",
      action: "Arrêter l’onduleur",
    },
  },
  hold: {
    label: "Maintenir pour éteindre",
    holding: "Maintenez encore…",
    action: "Éteindre maintenant",
    hint: "Maintenez 2 secondes, ou choisissez l’action Éteindre maintenant.",
  },
};
