import { seedSampleHistory } from "../../dev/sampleHistory";
import { createMemoryStorage } from "../../dev/simulator/storage";
import { advanceAppTime, createTestApp, pressControl } from "../createTestApp";

/** Sets the clock to a local time of day, so that expected times hold in any time zone. */
export function setLocalTime(hour: number, minute = 0) {
  jest.setSystemTime(new Date(2026, 2, 10, hour, minute));
}

/** Matches `text` on the 12-hour or the 24-hour clock. Its times must be before noon. */
export const createTimePattern = (text: string) =>
  new RegExp(`^${text.replace(/\d+:\d\d/g, "0?$&(\\sAM)?")}$`);

/** Opens the Device screen of the only unit in range, at 10:00. */
export async function createConnectedApp(options = {}) {
  setLocalTime(10);
  const app = await createTestApp(options);
  await pressControl("button", /4F2A|09C3/);
  await advanceAppTime(250);
  return app;
}

/** Opens the menu of a sample unit with no unit in range, at 11:00. */
export async function openSampleUnitMenu(name: RegExp, options = {}) {
  setLocalTime(11);
  const storedValues = new Map();
  await seedSampleHistory(createMemoryStorage(storedValues));
  const app = await createTestApp({ devices: [], storedValues, ...options });
  await advanceAppTime(10_000);
  await pressControl("button", name);
  return app;
}
