import { advanceTime, createTestServices } from "../../../test/createTestServices";

async function createAccessHarness(options) {
  const harness = await createTestServices({ permissionStatus: "undetermined", ...options });
  const { access } = harness.services;
  return {
    ...harness,
    getStatus: () => access.store.getState().status,
    async requestAccess() {
      await access.requestAccess();
      await advanceTime();
    },
    async returnToForeground() {
      harness.simulator.setForeground(false);
      harness.simulator.setForeground(true);
      await advanceTime();
    },
  };
}

describe.each(["nearbyDevices", "location", "bluetooth"])("the %s permission", (permissionKind) => {
  test("is not requested at first launch", async () => {
    const { services, simulator } = await createAccessHarness({ permissionKind });
    expect(services.access.store.getState()).toEqual({
      status: "permissionMissing",
      permissionKind,
    });
    expect(simulator.getPermissionPromptCount()).toBe(0);
  });

  test.each([
    ["on", "ready"],
    ["off", "bluetoothOff"],
    ["unsupported", "unsupported"],
  ])("when granted with the adapter %s gives %s", async (adapterState, expectedStatus) => {
    const { requestAccess, getStatus } = await createAccessHarness({
      permissionKind,
      adapterState,
    });
    await requestAccess();
    expect(getStatus()).toBe(expectedStatus);
  });

  test("needs no request after a relaunch", async () => {
    const { requestAccess, relaunchApp } = await createAccessHarness({ permissionKind });
    await requestAccess();
    const { services } = await relaunchApp({ permissionStatus: "granted" });
    expect(services.access.store.getState().status).toBe("ready");
  });

  test("when blocked stays so on return, and no scan starts", async () => {
    const harness = await createAccessHarness({ permissionKind, permissionAnswer: "blocked" });
    harness.services.scan.observeDevices();
    await harness.requestAccess();
    await harness.returnToForeground();
    expect([harness.getStatus(), harness.simulator.getScanStartCount()]).toEqual([
      "permissionBlocked",
      0,
    ]);
  });

  test("is detected on return from the system settings", async () => {
    const harness = await createAccessHarness({ permissionKind, permissionAnswer: "blocked" });
    await harness.requestAccess();
    harness.simulator.setPermissionStatus("granted");
    await harness.returnToForeground();
    expect(harness.getStatus()).toBe("ready");
  });
});

test.each([
  ["nearbyDevices", "permissionDenied"],
  ["location", "permissionDenied"],
  ["bluetooth", "permissionBlocked"],
])("reports one denial of %s as %s", async (permissionKind, expectedStatus) => {
  const { requestAccess, getStatus } = await createAccessHarness({
    permissionKind,
    permissionAnswer: "denied",
  });
  await requestAccess();
  expect(getStatus()).toBe(expectedStatus);
});

test("does not persist Android's blocked answer", async () => {
  const { requestAccess, relaunchApp } = await createAccessHarness({ permissionAnswer: "blocked" });
  await requestAccess();
  const { services } = await relaunchApp({ permissionStatus: "denied" });
  expect(services.access.store.getState().status).toBe("permissionMissing");
});

test("keeps checking while the adapter state is unknown", async () => {
  const { getStatus } = await createAccessHarness({
    permissionStatus: "granted",
    adapterState: "unknown",
  });
  expect(getStatus()).toBe("checking");
});

test("treats a failed permission check as a missing permission", async () => {
  const { getStatus } = await createAccessHarness({
    overrideAdapters: ({ permissions }) => ({
      permissions: {
        ...permissions,
        checkPermission: () => Promise.reject(new Error("no activity")),
      },
    }),
  });
  expect(getStatus()).toBe("permissionMissing");
});
