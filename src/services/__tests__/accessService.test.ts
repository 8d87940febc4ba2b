import { advanceTime, createTestServices } from "../../../test/createTestServices";

async function createAccessBench(options) {
  const bench = await createTestServices({ permissionStatus: "undetermined", ...options });
  const { access } = bench.services;
  return {
    ...bench,
    getStatus: () => access.store.getState().status,
    async requestAccess() {
      await access.requestAccess();
      await advanceTime();
    },
    async returnToForeground() {
      bench.simulator.setForeground(false);
      bench.simulator.setForeground(true);
      await advanceTime();
    },
  };
}

describe.each(["nearbyDevices", "location", "bluetooth"])("the %s permission", (permissionKind) => {
  test("is not requested at first launch", async () => {
    const { services, simulator } = await createAccessBench({ permissionKind });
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
    const { requestAccess, getStatus } = await createAccessBench({ permissionKind, adapterState });
    await requestAccess();
    expect(getStatus()).toBe(expectedStatus);
  });

  test("needs no request after a relaunch", async () => {
    const { requestAccess, relaunchApp } = await createAccessBench({ permissionKind });
    await requestAccess();
    const { services } = await relaunchApp({ permissionStatus: "granted" });
    expect(services.access.store.getState().status).toBe("ready");
  });

  test("when blocked stays so on return, and no scan starts", async () => {
    const bench = await createAccessBench({ permissionKind, permissionAnswer: "blocked" });
    bench.services.scan.observeDevices();
    await bench.requestAccess();
    await bench.returnToForeground();
    expect([bench.getStatus(), bench.simulator.getScanStartCount()]).toEqual([
      "permissionBlocked",
      0,
    ]);
  });

  test("is detected on return from the system settings", async () => {
    const bench = await createAccessBench({ permissionKind, permissionAnswer: "blocked" });
    await bench.requestAccess();
    bench.simulator.setPermissionStatus("granted");
    await bench.returnToForeground();
    expect(bench.getStatus()).toBe("ready");
  });
});

test.each([
  ["nearbyDevices", "permissionDenied"],
  ["location", "permissionDenied"],
  ["bluetooth", "permissionBlocked"],
])("reports one denial of %s as %s", async (permissionKind, expectedStatus) => {
  const { requestAccess, getStatus } = await createAccessBench({
    permissionKind,
    permissionAnswer: "denied",
  });
  await requestAccess();
  expect(getStatus()).toBe(expectedStatus);
});

test("does not persist Android's blocked answer", async () => {
  const { requestAccess, relaunchApp } = await createAccessBench({ permissionAnswer: "blocked" });
  await requestAccess();
  const { services } = await relaunchApp({ permissionStatus: "denied" });
  expect(services.access.store.getState().status).toBe("permissionMissing");
});

test("keeps checking while the adapter state is unknown", async () => {
  const { getStatus } = await createAccessBench({
    permissionStatus: "granted",
    adapterState: "unknown",
  });
  expect(getStatus()).toBe("checking");
});

test("treats a failed permission check as a missing permission", async () => {
  const { getStatus } = await createAccessBench({
    overrideAdapters: ({ permissions }) => ({
      permissions: {
        ...permissions,
        checkPermission: () => Promise.reject(new Error("no activity")),
      },
    }),
  });
  expect(getStatus()).toBe("permissionMissing");
});
