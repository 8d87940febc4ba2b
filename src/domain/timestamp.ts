import { z } from "zod/v3";

export const MAX_TIMESTAMP = 8.64e15;

/** Epoch milliseconds within the range of `Date`: a date formatter throws on any other number. */
export const timestampSchema = z.number().min(-MAX_TIMESTAMP).max(MAX_TIMESTAMP);
