import { z } from "zod/v3";

/** Epoch milliseconds within the range of `Date`: a date formatter throws on any other number. */
export const timestampSchema = z.number().min(-8.64e15).max(8.64e15);
