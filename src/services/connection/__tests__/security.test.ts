import { BleError } from "@/domain/ports/bleTransport";
import {
  advanceTime,
  createConnectedServices,
  createTestServices,
  SAC,
} from "../../../../test/createTestServices";
import { overrideLink } from "../../../../test/linkHelpers";

const FAN_OFF = { op: "fan", value: false };
const getConnection = (services) => services.connection.store.getState();

describe.each([
  ["Android", "nearbyDevices", true],
  ["Android", "nearbyDevices", false],
  ["iOS", "bluetooth", true],
  ["iOS", "bluetooth", false],
])("on %s (%s) with isStatusReadable %p", (_, permissionKind, isStatusReadable) => {
  async function connectWithPairingState(pairingState, isSecure = true) {
    const harness = await createTestServices({ permissionKind });
    await harness.services.access.requestAccess();
    await advanceTime();
    harness.simulator.setStatusReadable(SAC.id, isStatusReadable);
    harness.simulator.setPairingState(SAC.id, pairingState);
    harness.simulator.setLinkSecurity(SAC.id, isSecure);
    await harness.connectDevice();
    return harness;
  }

  test("verifies a paired link", async () => {
    const { services } = await connectWithPairingState("paired");
    expect(getConnection(services)).toMatchObject({ state: "ready", security: "verified" });
  });

  test.each([
    ["refused", true, "failed"],
    ["paired", false, "failed"],
    ["pending", true, "pairing"],
  ])("writes nothing when pairing is %s and isSecure is %p", async (state, isSecure, security) => {
    const { services, simulator } = await connectWithPairingState(state, isSecure);
    await advanceTime(2000);
    services.controls.requestCommand(FAN_OFF);
    expect([getConnection(services).security, simulator.getWrittenFrames(SAC.id)]).toEqual([
      security,
      [],
    ]);
  });

  test.each([
    [34_999, "pairing"],
    [35_000, "failed"],
  ])("after %i ms of foreground time in pairing is %s", async (elapsedMs, expectedSecurity) => {
    const { services, simulator } = await connectWithPairingState("pending");
    simulator.setForeground(false);
    await advanceTime(60_000);
    simulator.setForeground(true);
    await advanceTime(elapsedMs);
    expect(getConnection(services).security).toBe(expectedSecurity);
  });

  test("becomes ready when the user accepts pairing after 20 s", async () => {
    const { services, simulator } = await connectWithPairingState("pending");
    await advanceTime(20_000);
    simulator.setPairingState(SAC.id, "paired");
    await advanceTime();
    expect(getConnection(services)).toMatchObject({ state: "ready", security: "verified" });
  });

  test("makes no automatic attempt after a refusal", async () => {
    const { simulator } = await connectWithPairingState("refused");
    simulator.simulateLinkLoss(SAC.id);
    simulator.setForeground(false);
    simulator.setForeground(true);
    await advanceTime(60_000);
    expect(simulator.getConnectAttemptCount(SAC.id)).toBe(1);
  });

  test("counts a link loss while pairing as a refusal", async () => {
    const { services, simulator } = await connectWithPairingState("pending");
    await advanceTime(3000);
    simulator.simulateLinkLoss(SAC.id);
    await advanceTime(60_000);
    expect(getConnection(services)).toMatchObject({ state: "disconnected", security: "failed" });
  });

  test("verifies a new link on Pair", async () => {
    const { services, simulator } = await connectWithPairingState("refused");
    simulator.setPairingState(SAC.id, "paired");
    services.connection.reconnect();
    await advanceTime();
    expect(services.commands.canSendCommand(FAN_OFF)).toBe(true);
  });
});

test("shows readings after a security error, without verifying the link again", async () => {
  const { services, simulator } = await createConnectedServices();
  simulator.setLinkSecurity(SAC.id, false);
  simulator.setReadings(SAC.id, { vin: 210 });
  await advanceTime(1000);
  expect([services.status.store.getState().status.vin, getConnection(services).security]).toEqual([
    210,
    "failed",
  ]);
});

test("does not carry verification over to the next link", async () => {
  const { services, simulator } = await createConnectedServices();
  simulator.simulateLinkLoss(SAC.id);
  simulator.setLinkSecurity(SAC.id, false);
  await advanceTime(1000);
  expect(services.commands.canSendCommand(FAN_OFF)).toBe(false);
});

test("fails the link's security when a write needs pairing", async () => {
  const { services } = await createConnectedServices(
    overrideLink({ writeCommand: () => Promise.reject(new BleError("pairingRequired")) }),
  );
  services.controls.requestCommand(FAN_OFF);
  await advanceTime();
  expect(getConnection(services).security).toBe("failed");
});

test("is disconnected, not ready, when the connect itself needs pairing", async () => {
  const { services } = await createConnectedServices({
    overrideAdapters: ({ transport }) => ({
      transport: { ...transport, connect: () => Promise.reject(new BleError("pairingRequired")) },
    }),
  });
  expect(getConnection(services)).toMatchObject({ state: "disconnected", security: "failed" });
});

test("does not subscribe after a refused bond", async () => {
  const monitorStatus = jest.fn();
  const ensureBond = () => Promise.reject(new BleError("pairingRequired"));
  await createConnectedServices(overrideLink({ ensureBond, monitorStatus }));
  expect(monitorStatus).not.toHaveBeenCalled();
});
