import { act, fireEvent, render, screen } from "@testing-library/react-native";
import type { ComponentType, PropsWithChildren } from "react";
import { App } from "@/App";
import type { Adapters } from "@/domain/ports/adapters";
import { advanceTime, createTestServices } from "./createTestServices";

type TestAppOptions = NonNullable<Parameters<typeof createTestServices>[0]> & {
  /** Adapters that replace the simulator's. */
  adapters?: Partial<Adapters>;
  /** A component that is rendered around the app. */
  wrapper?: ComponentType<PropsWithChildren>;
};

/** Runs `action`, such as a simulator call, then advances the fake clock and renders the result. */
export function runInApp(action: () => unknown, durationMs = 0) {
  return act(async () => {
    action();
    await advanceTime(durationMs);
  });
}

export const advanceAppTime = (durationMs = 0) => runInApp(() => {}, durationMs);

/** Presses the control with this role and accessible name, and renders the result. */
export async function pressControl(role: "button" | "radio" | "switch", name: string | RegExp) {
  await fireEvent.press(screen.getByRole(role, { name }));
  await advanceAppTime();
}

/** Renders the real app, navigator included, on the simulator. It holds one SAC by default. */
export async function createTestApp({ adapters, wrapper, ...options }: TestAppOptions = {}) {
  const testServices = await createTestServices({
    overrideAdapters: () => adapters ?? {},
    ...options,
  });
  const { services, simulator } = testServices;
  await render(<App services={services} />, { wrapper });
  // One list update interval, after which every unit in range has its row.
  await advanceAppTime(250);

  /** Closes this app and launches another on the same stored data, with new units. */
  async function relaunchApp(changes: TestAppOptions = {}) {
    await screen.unmount();
    services.dispose();
    const { storedValues, secureValues } = simulator;
    return createTestApp({ adapters, ...options, storedValues, secureValues, ...changes });
  }

  return { services, simulator, addDevice: testServices.addDevice, relaunchApp };
}
