import { advanceTime, createTestServices } from "../../../../test/createTestServices";

/** Launches the services as the Site check screen uses them: scanning and collecting units. */
export async function createTestSite(options?: Parameters<typeof createTestServices>[0]) {
  const testServices = await createTestServices(options);
  const { scan, siteCheck } = testServices.services;
  scan.observeDevices();
  const stopCollecting = siteCheck.collectFoundUnits();
  await advanceTime(250);

  const getUnits = () => siteCheck.store.getState().check?.units ?? [];
  const getUnit = ({ id }: { id: string }) => getUnits().find(({ device }) => device.id === id);
  return { ...testServices, stopCollecting, getUnits, getUnit };
}
