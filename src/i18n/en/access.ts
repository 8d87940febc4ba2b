export const access = {
  title: "Control your power from your phone",
  reason: {
    nearbyDevices: "Busbar needs the Nearby devices permission to find your units over Bluetooth.",
    location:
      "On this version of Android, finding units over Bluetooth needs the Location permission. Busbar never reads your location.",
    bluetooth: "Busbar needs Bluetooth access to find your units and connect to them.",
  },
  deniedTitle: "Permission needed",
  blockedTitle: "Permission is turned off",
  blockedRemedy: {
    nearbyDevices:
      "Busbar can't find your units without it. Open settings, choose Permissions, and allow Nearby devices.",
    location:
      "Busbar can't find your units without it. Open settings, choose Permissions, and allow Location.",
    bluetooth:
      "Busbar can't find your units without it. Open settings and turn on Bluetooth for Busbar.",
  },
  allow: "Allow",
  askAgain: "Ask again",
  offline: "Works without internet",
  private: "No account. No tracking.",
  turnOnBluetooth: "Turn on Bluetooth",
  bluetoothOff: "Bluetooth is off",
  bluetoothOffBody:
    "Busbar reaches your units over Bluetooth. It continues as soon as Bluetooth is on.",
  controlCentre:
    "Open Control Centre and tap the Bluetooth icon. Busbar continues as soon as it is on.",
  unsupportedTitle: "Bluetooth isn't available",
  unsupportedBody:
    "This device doesn't support Bluetooth Low Energy. Use another phone or tablet to reach your units.",
} as const;
