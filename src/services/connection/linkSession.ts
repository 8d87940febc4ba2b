import type { ConnectionError, ConnectionEvent, LinkSecurity } from "@/domain/connection";
import type { DeviceIdentity } from "@/domain/device";
import {
  BleError,
  type BleErrorKind,
  type BleLink,
  type BleTransport,
  getBleErrorKind,
  LINK_TIMEOUT_MS,
} from "@/domain/ports/bleTransport";
import type { AppLifecycle } from "@/domain/ports/platform";
import { decodeStatusFrame, type StatusFrame } from "@/domain/statusFrame";
import { type CancelTimeout, startForegroundTimeout } from "../support/foregroundTimeout";

const DISCOVERY_TIMEOUT_MS = 10_000;
const PAIRING_TIMEOUT_MS = 35_000;
const FIRST_FRAME_TIMEOUT_MS = 10_000;
const SILENCE_TIMEOUT_MS = 15_000;
/** No OS reports its pairing dialog. A security check that takes this long is waiting for one. */
const PAIRING_DETECTION_MS = 1000;
/** The platform can deliver a unit's last frame, and the ack in it, after the disconnect event. */
const LATE_FRAME_WINDOW_MS = 300;

const CONNECTION_ERRORS: Partial<Record<BleErrorKind, ConnectionError>> = {
  timeout: "timeout",
  linkLost: "linkLost",
  bluetoothOff: "bluetoothOff",
  unauthorized: "unauthorized",
  pairingLost: "pairingLost",
  incompatibleDevice: "unsupportedFirmware",
};

/** One connect attempt and the link that it yields: the stages, their deadlines and the frames. */
export interface LinkSession {
  writeCommand(bytes: Uint8Array, signal: AbortSignal): Promise<void>;
  refreshRssi(): Promise<void>;
  /** Returns whether the platform has just reported the end of the link, as opposed to the app ending it. */
  isLinkLost(): boolean;
  /** Releases the link without a `linkEnded` event. Idempotent. */
  close(): void;
}

interface LinkSessionOptions {
  transport: BleTransport;
  lifecycle: AppLifecycle;
  device: DeviceIdentity;
  /** `linkEnded` is the last event. */
  onEvent(event: ConnectionEvent): void;
  onFrame(frame: StatusFrame): void;
  /** Called once, after the last frame. */
  onClose(): void;
}

export function openLinkSession({
  transport,
  lifecycle,
  device,
  onEvent,
  onFrame,
  onClose,
}: LinkSessionOptions): LinkSession {
  const abortController = new AbortController();
  let phase: "open" | "lost" | "closed" = "open";
  let link: BleLink | null = null;
  let security: LinkSecurity = "unknown";
  let hasValidFrame = false;
  let hasUnsupportedFrame = false;
  let cancelDeadline: CancelTimeout | undefined;
  let pairingTimer: ReturnType<typeof setTimeout> | undefined;
  let closeTimer: ReturnType<typeof setTimeout> | undefined;

  function reportEvent(event: ConnectionEvent): void {
    if (phase === "open") onEvent(event);
  }

  /** Replaces the deadline of the previous stage. */
  function setDeadline(durationMs: number, onTimeout: () => void): void {
    cancelDeadline?.();
    if (phase === "open") cancelDeadline = startForegroundTimeout(lifecycle, durationMs, onTimeout);
  }

  function cancelTimers(): void {
    cancelDeadline?.();
    clearTimeout(pairingTimer);
    clearTimeout(closeTimer);
  }

  function close(): void {
    if (phase === "closed") return;
    phase = "closed";
    cancelTimers();
    if (link) link.close();
    else abortController.abort();
    onClose();
  }

  function endSession(error: ConnectionError): void {
    if (phase !== "open") return;
    close();
    onEvent({ type: "linkEnded", error });
  }

  function handleLinkLoss(): void {
    if (phase !== "open") return;
    // Units often drop the link when pairing is refused. A reconnect would only ask again.
    if (security === "pairing") setSecurity("failed");
    phase = "lost";
    cancelTimers();
    closeTimer = setTimeout(close, LATE_FRAME_WINDOW_MS);
    onEvent({ type: "linkEnded", error: "linkLost" });
  }

  function restartSilenceDeadline(): void {
    setDeadline(SILENCE_TIMEOUT_MS, () => endSession("linkLost"));
  }

  /** `failed` is final: only a new link can be verified again. */
  function setSecurity(nextSecurity: LinkSecurity): void {
    if (security === "failed" || security === nextSecurity) return;
    security = nextSecurity;
    clearTimeout(pairingTimer);
    if (security === "failed") restartSilenceDeadline();
    if (security === "verified") {
      setDeadline(FIRST_FRAME_TIMEOUT_MS, () =>
        endSession(hasUnsupportedFrame ? "unsupportedFirmware" : "noStatus"),
      );
    }
    reportEvent({ type: "securityChanged", security });
  }

  /** A security error keeps the link, since readings may still arrive. Any other error ends it. */
  function handleError(error: unknown): void {
    const kind = getBleErrorKind(error);
    if (kind === "pairingRequired") setSecurity("failed");
    if (kind !== "pairingRequired" || link === null)
      endSession(CONNECTION_ERRORS[kind] ?? "connectFailed");
  }

  async function readFirmware(): Promise<void> {
    // The firmware string is optional, so a failed read only leaves it unknown.
    const firmware = await link?.readFirmware().catch(() => null);
    if (firmware) reportEvent({ type: "firmwareRead", firmware });
  }

  function handleNotification(bytes: Uint8Array): void {
    if (phase === "closed") return;
    // Without a readable status characteristic, the first notification is the protected operation.
    setSecurity("verified");

    const result = decodeStatusFrame(bytes, device.type, Date.now());
    if (result.kind === "unsupportedVersion") hasUnsupportedFrame = true;
    if (result.kind !== "valid") return;

    restartSilenceDeadline();
    onFrame(result.frame);
    if (hasValidFrame) return;
    hasValidFrame = true;
    reportEvent({ type: "firstFrameReceived" });
    if (phase === "open" && security === "verified") void readFirmware();
  }

  /** Pairs on a read, because a command that triggered pairing would first travel unencrypted. */
  async function verifyByRead(openLink: BleLink): Promise<void> {
    await openLink.readStatus();
    setSecurity("verified");
  }

  async function establishLink(): Promise<void> {
    setDeadline(LINK_TIMEOUT_MS, () => endSession("timeout"));
    link = await transport.connect(device.id, {
      signal: abortController.signal,
      onLinkLoss: handleLinkLoss,
    });
    if (phase !== "open") return link.close();
    reportEvent({ type: "linkEstablished" });

    setDeadline(DISCOVERY_TIMEOUT_MS, () => endSession("noStatus"));
    const { isStatusReadable } = await link.discoverServices();
    if (phase !== "open") return;

    setDeadline(PAIRING_TIMEOUT_MS, () => setSecurity("failed"));
    pairingTimer = setTimeout(() => setSecurity("pairing"), PAIRING_DETECTION_MS);
    // A refused bond ends the sequence here, because a subscription would open the dialog again.
    await link.ensureBond();
    if (phase === "open" && isStatusReadable) await verifyByRead(link).catch(handleError);
    if (phase === "open") link.monitorStatus(handleNotification, handleError);
  }

  establishLink().catch(handleError);

  return {
    close,
    isLinkLost: () => phase === "lost",
    async writeCommand(bytes, signal) {
      if (link === null || phase !== "open") throw new BleError("linkLost");
      try {
        await link.writeCommand(bytes, signal);
      } catch (error) {
        if (getBleErrorKind(error) === "pairingRequired") setSecurity("failed");
        throw error;
      }
    },
    async refreshRssi() {
      // A failed read keeps the previous value; a lost link is reported separately.
      const rssi = await link?.readRssi().catch(() => null);
      if (typeof rssi === "number") reportEvent({ type: "rssiRead", rssi });
    },
  };
}
