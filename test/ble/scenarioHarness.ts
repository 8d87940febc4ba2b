import { createAppLifecycle } from "@/infrastructure/appLifecycle";
import { createBluetoothPermissions } from "@/infrastructure/permissions";
import { advanceTime, createTestServices } from "../createTestServices";
import { createBlePlxHarness, DEVICE_ID, SETTLE_MS } from "./transportHarness";

const DEVICE = { id: DEVICE_ID, type: "SAC", advertisedName: "SAC-100" } as const;

/** Returns the fake native modules, and the release adapters that run on them. */
export function createScenario(options?: Parameters<typeof createBlePlxHarness>[0]) {
  const harness = createBlePlxHarness(options);
  const adapters = {
    transport: harness.transport,
    permissions: createBluetoothPermissions(),
    lifecycle: createAppLifecycle(),
  };
  const getConnectCount = () => harness.blePlx.getCalls("connectToDevice").length;
  return { ...harness, adapters, getConnectCount };
}

/** Launches the real services on the scenario's adapters, and taps Allow. */
export async function launchServices({ adapters }: ReturnType<typeof createScenario>) {
  const { services, shownToasts } = await createTestServices({
    devices: [],
    overrideAdapters: () => adapters,
  });
  await services.access.requestAccess();
  await advanceTime(SETTLE_MS);

  return {
    services,
    shownToasts,
    getConnection: services.connection.store.getState,
    async connectDevice(durationMs = SETTLE_MS) {
      services.connection.connect(DEVICE);
      await advanceTime(durationMs);
    },
    async sendFanCommand() {
      services.controls.requestCommand({ op: "fan", value: false });
      await advanceTime(SETTLE_MS);
    },
    startShutdownHold() {
      services.controls.requestCommand({ op: "shutdown" });
      services.controls.confirmCommand();
    },
  };
}

export async function launchConnectedServices(scenario: ReturnType<typeof createScenario>) {
  const app = await launchServices(scenario);
  await app.connectDevice();
  expect(app.getConnection()).toMatchObject({ state: "ready", security: "verified" });
  return app;
}

/** The unit receives the stalled write and powers off before the write's response is sent. */
export function failShutdownWrite({ blePlx, radio, peripheral }, { isAcked }) {
  const [, , , value, , transactionId] = blePlx.getCalls("writeCharacteristicForDevice")[0].args;
  peripheral.writtenFrames.push([...Buffer.from(value, "base64")]);
  peripheral.isConnectable = false;
  if (isAcked) radio.sendFrame(DEVICE_ID);
  radio.failTransaction(transactionId, { errorCode: 401, androidErrorCode: 133 });
  radio.dropLink(DEVICE_ID);
}
