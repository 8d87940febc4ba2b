import type { Adapters } from "@/domain/ports/adapters";
import type { BleLink } from "@/domain/ports/bleTransport";

/** Returns `createTestServices` options that replace `methods` on every simulated link. */
export function overrideLink(methods: Partial<BleLink>) {
  return {
    overrideAdapters: ({ transport }: Adapters): Partial<Adapters> => ({
      transport: {
        ...transport,
        connect: async (deviceId, options) =>
          Object.assign(await transport.connect(deviceId, options), methods),
      },
    }),
  };
}
