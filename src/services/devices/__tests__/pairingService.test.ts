import {
  advanceTime,
  createConnectedServices,
  createTestServices,
  SAC,
} from "../../../../test/createTestServices";

const SAC_ALIAS = "busbar.pairing.C4_3a_7F_3a_51_3a_00_3a_4F_3a_2A";

const getAliases = (simulator) => [...simulator.secureValues.keys()];
const getRecord = ({ devices }) => devices.store.getState().remembered.get(SAC.id);

/** Remembers the SAC during a verified connection. */
async function createPairedHarness() {
  const harness = await createConnectedServices();
  await harness.services.devices.rememberDevice(SAC);
  await advanceTime();
  return harness;
}

test("writes no record for a unit that is not remembered", async () => {
  const { simulator } = await createConnectedServices();
  expect(getAliases(simulator)).toEqual([]);
});

test("writes the record on remembering a unit during a verified connection", async () => {
  const { services, simulator } = await createPairedHarness();
  expect([getAliases(simulator), getRecord(services).pairingKeyRef]).toEqual([
    [SAC_ALIAS],
    SAC_ALIAS,
  ]);
});

test.each([
  [true, [SAC_ALIAS]],
  [false, []],
])(
  "on connecting to a remembered unit with isSecure %p writes %j",
  async (isSecure, expectedAliases) => {
    const { services, simulator, connectDevice } = await createTestServices();
    await services.devices.rememberDevice(SAC);
    simulator.setLinkSecurity(SAC.id, isSecure);
    await connectDevice();
    expect(getAliases(simulator)).toEqual(expectedAliases);
  },
);

test.each([
  ["SAC-300", "SAC-300"],
  ["", "SAC"],
])(
  "on a connection under the name %p stores the name %p and the time",
  async (name, advertisedName) => {
    const { services, connectDevice } = await createPairedHarness();
    jest.setSystemTime(5000);
    await connectDevice({ ...SAC, advertisedName: name });
    expect(getRecord(services)).toMatchObject({ advertisedName, lastConnected: 5000 });
  },
);

test.each(["forgetDevice", "forgetAllDevices"])("deletes the record on %s", async (methodName) => {
  const { services, simulator } = await createPairedHarness();
  await services.devices[methodName](SAC.id);
  await advanceTime();
  expect(getAliases(simulator)).toEqual([]);
});

test("leaves nothing of a unit that is forgotten while its record is being written", async () => {
  const { services, simulator } = await createConnectedServices();
  await services.devices.rememberDevice(SAC);
  await services.devices.forgetDevice(SAC.id);
  await advanceTime();
  expect([getAliases(simulator), getRecord(services)]).toEqual([[], undefined]);
});

test("tells the user when the record cannot be written", async () => {
  const { services, simulator, shownToasts } = await createConnectedServices();
  simulator.setSecureStorageFailure("write");
  await services.devices.rememberDevice(SAC);
  await advanceTime();
  expect([shownToasts, getRecord(services).pairingKeyRef]).toEqual([
    [{ kind: "saveFailed" }],
    null,
  ]);
});

test.each([
  ["a paired unit", createPairedHarness, SAC.id],
  ["a unit that was never paired", createTestServices, null],
])(
  "after a security failure of %s keeps controls disabled and names %p",
  async (_, createHarness, expectedId) => {
    const { services, simulator, connectDevice } = await createHarness();
    simulator.setLinkSecurity(SAC.id, false);
    await connectDevice();
    expect(services.pairing.store.getState().lostPairingDeviceId).toBe(expectedId);
    expect(services.commands.canSendCommand({ op: "reset" })).toBe(false);
  },
);

test("clears the lost pairing on a verified link", async () => {
  const { services, simulator, connectDevice } = await createPairedHarness();
  simulator.setLinkSecurity(SAC.id, false);
  await advanceTime();
  simulator.setLinkSecurity(SAC.id, true);
  await connectDevice();
  expect(services.pairing.store.getState().lostPairingDeviceId).toBeNull();
});
