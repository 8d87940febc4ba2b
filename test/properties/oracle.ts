import { isDeepStrictEqual } from "node:util";
import type { Services } from "@/composition/createServices";
import type { DeviceStatus } from "@/domain/status";
import type { ToastMessage } from "@/services/toastService";
import type { UnitStatus } from "../../dev/simulator/frameEncoder";
import type { Tap } from "./actions";
import type { RadioObserver, ScriptedLink, ScriptedRadio, ScriptedWrite } from "./scriptedRadio";

interface ReceivedFrame {
  link: ScriptedLink;
  status: UnitStatus;
  receivedAtMs: number;
}

interface Dialog {
  tap: Tap;
  link: ScriptedLink | undefined;
  isConfirmed: boolean;
}

type Gesture = { type: "tap"; tap: Tap } | { type: "confirm" | "hold" };

function isTapEncoded({ bytes: [op, value] }: Tap, { bytes, link }: ScriptedWrite) {
  const expectedOp = op === 0x15 && link.unit.device.type === "AESB" ? 0x11 : op;
  return isDeepStrictEqual(bytes.slice(1), [expectedOp, value]);
}

function getExpectedFields({ link, status: { readings, source, switches } }: ReceivedFrame) {
  if (link.unit.device.type !== "SAC") return [readings.vin, switches.power];
  return [readings.vin, source, switches.inverter, switches.generator, switches.fan];
}

function getStoredFields(status: DeviceStatus) {
  if (status.type !== "SAC") return [status.readings.vin, status.readings.powerOn];
  return [status.vin, status.source, status.inverterOn, status.generatorOn, status.fanOn];
}

/**
 * Derives what the app may do from the user's actions and the radio's traffic. It imports no rule or
 * constant of the app, so that a defect there cannot hide itself.
 */
export class Oracle implements RadioObserver {
  readonly violations: string[] = [];
  readonly counts = {
    write: 0,
    success: 0,
    shutdownWrite: 0,
    shutdownToast: 0,
    lateAck: 0,
    automaticConnect: 0,
  };
  /** The gesture that is being handled. A write consumes it. */
  gesture: Gesture | null = null;
  dialog: Dialog | null = null;
  /** The unit that the user has opened. */
  selection: { deviceId: string; mode: string } | null = null;
  isUserConnecting = false;
  lastFrame: ReceivedFrame | null = null;
  private lastCommand: { write: ScriptedWrite; writtenAtMs: number } | null = null;
  private isSuccessDue = false;
  private readonly ackedWrites = new Set<ScriptedWrite>();
  /** The op of the last reset or shutdown that the unit has accepted on a link. */
  private readonly acceptedSystemOps = new Map<ScriptedLink, number>();
  private readonly shutDownLinks = new Set<ScriptedLink>();

  constructor(private readonly radio: ScriptedRadio) {}

  checkInvariant(name: string, isSatisfied: unknown) {
    if (!isSatisfied) this.violations.push(name);
  }

  handleConnect(link: ScriptedLink) {
    const { links } = this.radio;
    const previous = links.at(-1);
    this.checkInvariant(
      "one link at a time",
      links.every(({ state }) => state === "closed"),
    );
    this.checkInvariant("no scan beside a connect", this.radio.scanCount === 0);
    if (this.isUserConnecting) return;

    this.counts.automaticConnect += 1;
    this.checkInvariant(
      "automatic connects only to the open unit",
      this.selection?.deviceId === link.unit.device.id && this.selection.mode === "control",
    );
    this.checkInvariant("no automatic connect after a security error", !previous.hasSecurityError);
    this.checkInvariant(
      "no automatic connect after a shutdown",
      this.acceptedSystemOps.get(previous) !== 0xf1,
    );
  }

  handleWrite(write: ScriptedWrite) {
    const { link, bytes } = write;
    const isVerified = link.isBonded && link.hasPassedProtectedOperation && !link.hasSecurityError;
    const isRepeated = this.radio.writes.some(
      (other) => other.link.unit === link.unit && other.bytes[0] === bytes[0],
    );
    this.checkInvariant("no write on an unverified link", isVerified && link.state === "open");
    this.checkInvariant(
      "no write before the link's first valid frame",
      this.lastFrame?.link === link,
    );
    this.checkInvariant(
      "no write to a unit that is not open for control",
      this.selection?.deviceId === link.unit.device.id && this.selection.mode === "control",
    );
    this.checkInvariant(
      "no write after an accepted reset or shutdown",
      !this.acceptedSystemOps.has(link),
    );
    this.checkInvariant("at most one command in flight", !this.getWriteInFlight());
    this.checkInvariant("no command written twice", !isRepeated && this.gesture);
    this.checkInvariant("seq is never 0", bytes[0] !== 0);
    if (this.lastFrame && this.gesture) {
      this.checkUnitAllows(write, this.lastFrame.status);
      this.checkUserRequested(write, this.gesture, this.lastFrame.status);
    }

    this.gesture = null;
    this.dialog = null;
    this.lastCommand = { write, writtenAtMs: performance.now() };
    this.counts.write += 1;
    if (bytes[1] === 0xf1) this.counts.shutdownWrite += 1;
  }

  handleValidFrame(link: ScriptedLink) {
    const { status, ackedWrite } = link.unit;
    this.lastFrame = { link, status, receivedAtMs: performance.now() };
    if (ackedWrite?.link !== link || this.ackedWrites.has(ackedWrite)) return;

    const isOnTime = this.getWriteInFlight() === ackedWrite;
    this.ackedWrites.add(ackedWrite);
    if (!isOnTime) this.counts.lateAck += 1;
    if (status.ackResult !== 0) return;
    this.isSuccessDue = isOnTime;
    const op = ackedWrite.bytes[1];
    if (op >= 0xf0) this.acceptedSystemOps.set(link, op);
    if (op === 0xf1) this.shutDownLinks.add(link);
  }

  handleToast(toast: ToastMessage) {
    if (toast.kind === "deviceShutDown") {
      const link = this.radio.links.at(-1);
      this.counts.shutdownToast += 1;
      this.checkInvariant(
        "no shutdown message without its ack and disconnect",
        this.shutDownLinks.delete(link) && link.state === "lost",
      );
    } else if (toast.kind === "commandResult" && toast.outcome.state === "acked") {
      this.counts.success += 1;
      this.checkInvariant(
        "no success without the command's own ack",
        this.isSuccessDue && toast.command.seq === this.lastCommand?.write.bytes[0],
      );
      this.isSuccessDue = false;
    }
  }

  /** Runs after each action, once its promise callbacks have run. */
  checkStores({ commands, status }: Services) {
    const writeInFlight = this.getWriteInFlight();
    const { status: storedStatus, isStale } = status.store.getState();
    this.checkInvariant("no ack is missed", !this.isSuccessDue);
    this.checkInvariant(
      "the pending command is the one in flight",
      commands.store.getState().pending?.seq === writeInFlight?.bytes[0],
    );
    this.checkInvariant(
      "no write can execute after its outcome",
      this.radio.writes.every(
        (write) =>
          write.state !== "queued" || write.link.state !== "open" || write === writeInFlight,
      ),
    );
    this.checkInvariant(
      "the status is the last valid frame",
      isDeepStrictEqual(
        storedStatus && getStoredFields(storedStatus),
        this.lastFrame && getExpectedFields(this.lastFrame),
      ),
    );
    if (this.lastFrame?.link.state === "open") {
      this.checkInvariant("readings are stale from 5 s", isStale === this.isStale());
    }
  }

  getWriteInFlight() {
    if (this.lastCommand === null) return undefined;
    const { write, writtenAtMs } = this.lastCommand;
    const hasOutcome =
      this.ackedWrites.has(write) ||
      write.state === "refused" ||
      write.link.state === "closed" ||
      performance.now() - writtenAtMs >= 3000;
    return hasOutcome ? undefined : write;
  }

  private isStale() {
    return performance.now() - this.lastFrame.receivedAtMs >= 5000;
  }

  private checkUnitAllows({ link, bytes: [, op, value] }: ScriptedWrite, status: UnitStatus) {
    const { type } = link.unit.device;
    const capability = { 240: "reset", 241: "shutdown", [type === "AESB" ? 0x11 : 0x15]: "power" }[
      op
    ];
    this.checkInvariant(
      "no op that the unit does not support",
      type === "SAC" ? op !== 0x15 : status.capabilities.includes(capability),
    );
    this.checkInvariant(
      "no switch to a stopped generator",
      op !== 0x10 || value !== 2 || status.switches.generator,
    );
  }

  private checkUserRequested(write: ScriptedWrite, gesture: Gesture, { source }: UnitStatus) {
    const [, op, value] = write.bytes;
    const dialog = this.dialog?.link === write.link ? this.dialog : null;
    const suppliedSource = write.link.unit.device.type === "SAC" && { 17: "SOLAR", 18: "GEN" }[op];
    const mayCutPower =
      op === 0xf0 ||
      (suppliedSource && value === 0 && (suppliedSource === source || this.isStale()));

    if (op === 0xf1) {
      this.checkInvariant(
        "no 0xF1 without the confirmation and a completed hold",
        gesture.type === "hold" && dialog?.isConfirmed,
      );
    } else if (mayCutPower || gesture.type !== "tap") {
      this.checkInvariant(
        "no power cut without a confirmation",
        gesture.type === "confirm" && dialog,
      );
    }
    const tap = gesture.type === "tap" ? gesture.tap : dialog?.tap;
    if (tap) this.checkInvariant("the bytes are those of the tap", isTapEncoded(tap, write));
  }
}
