import type { Adapters } from "@/domain/ports/adapters";
import type { BleLink } from "@/domain/ports/bleTransport";

/** Returns the sample SAC frame with an accepting ack of `lastAckSeq`. */
export function createStatusFrame(lastAckSeq = 0) {
  return [0x01, 0xf6, 0x08, 0xf1, 0x08, 0x9c, 0x01, 0x57, 0x01, 0x05, 0, lastAckSeq, 0, 0];
}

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
