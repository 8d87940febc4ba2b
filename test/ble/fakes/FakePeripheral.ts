import { createStatusFrame } from "../../sampleFrame";

/** A SAC that sends the sample readings, and acks every command without changing them. */
export class FakePeripheral {
  readonly id: string;
  localName: string | null = "SAC-100";
  manufacturerData: number[] | null = [0x01, 0x00];
  rssi = -60;
  firmwareRevision: string | null = null;
  isAdvertising = true;
  advertisesService = true;
  /** False: a connect stays pending, as when the unit is out of range or has another central. */
  isConnectable = true;
  hasVendorService = true;
  isStatusReadable = true;
  isStatusNotifiable = true;
  isStreaming = true;
  readonly writtenFrames: number[][] = [];

  constructor(id: string) {
    this.id = id;
  }

  createStatusFrame() {
    return createStatusFrame(this.writtenFrames.at(-1)?.[0]);
  }
}
