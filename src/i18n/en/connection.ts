export const connection = {
  stage: { connecting: "Connecting", reading: "Reading device", ready: "Ready" },
  stageState: { done: "done", active: "in progress", waiting: "waiting" },
  pairingHint: "If your phone asks to pair, accept.",
  pairingPending: "Waiting for pairing. Accept the request on your phone.",
  retry: "Retry",
  reconnect: "Reconnect",
  disconnect: "Disconnect",
  connected: "Connected",
  reconnecting: "Reconnecting",
  attempt: "{{attempt}} of {{total}}",
  disconnected: "Disconnected",
  lostTitle: "Connection lost",
  lostBody: "Move closer. Controls are off until it is back.",
  resumingTitle: "Connecting again",
  resetTitle: "The unit is restarting",
  resetBody: "Busbar reconnects in a few seconds.",
  shutdownTitle: "The unit is shutting down",
  shutdownBody: "It will disconnect in a moment.",
  pairingRequired: "Secure pairing required",
  pairingRequiredBody: "Pair to use the controls.",
  pairingLostBody:
    "The pairing was lost. Forget this unit in your phone's Bluetooth settings, then pair again.",
  pair: "Pair",
  error: {
    timeout: {
      title: "The unit didn't answer",
      remedy:
        "Move closer and check that it is powered. If another phone is connected to it, disconnect that phone first.",
    },
    connectFailed: {
      title: "Couldn't connect",
      remedy:
        "Move closer and check that the unit is powered and that no other phone is connected to it.",
    },
    linkLost: {
      title: "Connection lost",
      remedy:
        "Move closer and check that the unit is powered. If it keeps happening, forget the unit in your phone's Bluetooth settings.",
    },
    noStatus: {
      title: "The unit sent no readings",
      remedy:
        "It connected but stayed silent. Try again, and contact your installer if it keeps happening.",
    },
    bluetoothOff: { title: "Bluetooth is off", remedy: "Turn on Bluetooth and try again." },
    unauthorized: {
      title: "Permission is turned off",
      remedy: "Allow Bluetooth for Busbar in your phone's settings.",
    },
    pairingLost: {
      title: "The unit lost its pairing",
      remedy:
        "Open your phone's Settings, choose Bluetooth and forget this unit. Then connect again to pair.",
    },
    unsupportedFirmware: {
      title: "Unsupported firmware",
      remedy:
        "Busbar can't read this unit. Update the app, or ask your installer about the unit's firmware.",
    },
  },
} as const;
