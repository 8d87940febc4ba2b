import {
  AESB,
  createConnectedServices,
  createTestServices,
  SAC,
} from "../../../../test/createTestServices";

const getRememberedIds = ({ devices }) => [...devices.store.getState().remembered.keys()];

test("does not remember a unit for connecting to it", async () => {
  const { services } = await createConnectedServices();
  expect(getRememberedIds(services)).toEqual([]);
});

test.each([
  [["Shop unit"], "Shop unit"],
  [["Shop unit", null], null],
])(
  "after renames %j remembers the unit with nickname %p across a relaunch",
  async (nicknames, nickname) => {
    const { services, relaunchApp } = await createTestServices();
    for (const name of nicknames) await services.devices.renameDevice(SAC, name);
    const { devices } = (await relaunchApp()).services;
    expect(devices.store.getState().remembered.get(SAC.id)).toMatchObject({ ...SAC, nickname });
  },
);

test("does not remember a unit for an empty nickname", async () => {
  const { services } = await createTestServices();
  await services.devices.renameDevice(SAC, null);
  expect(getRememberedIds(services)).toEqual([]);
});

test("keeps the nickname when a unit is remembered a second time", async () => {
  const { devices } = (await createTestServices()).services;
  await devices.renameDevice(SAC, "Shop unit");
  await devices.rememberDevice(SAC);
  expect(devices.store.getState().remembered.get(SAC.id).nickname).toBe("Shop unit");
});

test("forgets one unit and says so", async () => {
  const { services, shownToasts } = await createTestServices();
  await Promise.all([SAC, AESB].map(services.devices.rememberDevice));
  await services.devices.forgetDevice(SAC.id);
  expect([getRememberedIds(services), shownToasts]).toEqual([
    [AESB.id],
    [{ kind: "deviceForgotten" }],
  ]);
});

test("reports each unit when it forgets all", async () => {
  const { devices } = (await createTestServices()).services;
  await Promise.all([SAC, AESB].map(devices.rememberDevice));
  const onEvent = jest.fn();
  devices.events.on("*", onEvent);
  await devices.forgetAllDevices();
  expect(onEvent.mock.calls).toEqual([
    ["forgotten", { deviceId: SAC.id }],
    ["forgotten", { deviceId: AESB.id }],
    ["allForgotten", undefined],
  ]);
});
