import { SAMPLE_FRAME_HEX } from "./protocol/exampleFrames";

const LAST_ACK_SEQ_INDEX = 11;

export const SAMPLE_FRAME = SAMPLE_FRAME_HEX.split(" ").map((byte) => Number.parseInt(byte, 16));

/** Returns the sample SAC frame with an accepting ack of `lastAckSeq`. */
export function createStatusFrame(lastAckSeq = 0) {
  return SAMPLE_FRAME.with(LAST_ACK_SEQ_INDEX, lastAckSeq);
}
