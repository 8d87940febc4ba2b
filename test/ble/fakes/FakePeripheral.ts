export const SAMPLE_FRAME = [1, 0xf6, 8, 0xf1, 8, 0x9c, 1, 0x57, 1, 5, 0, 0, 0, 0];
const LAST_ACK_SEQ_INDEX = 11;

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
    return SAMPLE_FRAME.with(LAST_ACK_SEQ_INDEX, this.writtenFrames.at(-1)?.[0] ?? 0);
  }
}
