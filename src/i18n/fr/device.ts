import type { device as english } from "../en/device";
import type { Translation } from "../translation";

export const device: Translation<typeof english> = {
  stale: "périmé",
  lastUpdate: "Dernier relevé",
  now: "Actuel",
  ageUnit: { seconds: "s", minutes: "min", hours: "h", days: "j" },
  opensTrends: "Ouvre les courbes",
  sourceSelector: "Source d’énergie",
  waiting: "En attente de l’appareil",
  noReadingsTitle: "Aucun relevé pour l’instant",
  noReadingsBody: "Ils s’affichent ici dès que l’appareil les envoie.",
  monitorOnly: "Surveillance seule",
  dangerArea: "Zone de danger",
  reset: "Redémarrer",
  shutdown: "Éteindre",
  faultBody: "Vu depuis {{time}}. Donnez ce code à votre installateur.",
  notice: {
    noOutput: {
      title: "Aucune tension de sortie",
      body: "La source choisie ne fournit rien. Vérifiez-la ou changez de source.",
    },
    generatorNotSupplying: {
      title: "Le groupe tourne sans alimenter",
      body: "Passez sur Groupe, ou arrêtez-le pour économiser du carburant.",
    },
  },
  menu: {
    title: "Menu de l’appareil",
    rename: "Renommer",
    remember: "Mémoriser",
    forget: "Oublier",
    connectAtLaunch: "Connexion au lancement",
    connectAtLaunchDetail: "Ouvrir cet appareil au démarrage",
    connectAtLaunchUnpaired: "Associez d’abord cet appareil",
    type: "Type",
    id: "Identifiant",
    firmware: "Micrologiciel",
    notReported: "Non transmis",
  },
  rename: {
    field: "Surnom",
    hint: "Enregistré sur ce téléphone uniquement. Un nom mémorise aussi l’appareil.",
    tooLong: "Ce nom est trop long. Utilisez {{max}} caractères au plus.",
    saveFailed:
      "Impossible d’enregistrer le nom. Libérez de l’espace sur ce téléphone, puis réessayez.",
  },
  forget: {
    title: "Oublier {{name}}\u00A0?",
    body: "Son surnom, son étoile et son historique sont supprimés de ce téléphone. L’association reste dans les réglages Bluetooth.",
  },
};
