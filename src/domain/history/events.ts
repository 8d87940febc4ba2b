import { z } from "zod/v3";
import { POWER_SOURCES, SWITCH_NAMES } from "../status";
import { timestampSchema } from "../timestamp";
import { ALERT_READINGS, SEVERITIES } from "./alerts";

export const MAX_EVENT_COUNT = 500;

const sourceSchema = z.enum(POWER_SOURCES);
const switchSchema = z.enum(SWITCH_NAMES);

const commandSchema = z.union([
  z.object({ op: z.literal("source"), value: sourceSchema }),
  z.object({ op: switchSchema, value: z.boolean() }),
  z.object({ op: z.literal("reset") }),
  z.object({ op: z.literal("shutdown") }),
]);

const baseSchema = z.object({ at: timestampSchema });

const observationSchema = baseSchema.extend({
  /** Set when the change happened unobserved, between this time and `at`. */
  foundSince: timestampSchema.optional(),
  /** Set when the unit's first frame already showed this, so that its start is unknown. */
  wasPresent: z.boolean().optional(),
});

const changeSchema = observationSchema.extend({ isFromPhone: z.boolean() });

export const historyEventSchema = z.discriminatedUnion("kind", [
  baseSchema.extend({
    kind: z.literal("connected"),
    source: sourceSchema.nullable(),
    isPowerOn: z.boolean().nullable(),
    vout: z.number().nullable(),
  }),
  /** No frame from `since` to `at`. A link can stay open while the OS suspends the app. */
  baseSchema.extend({ kind: z.literal("gap"), since: timestampSchema, wasLinkOpen: z.boolean() }),
  changeSchema.extend({ kind: z.literal("source"), value: sourceSchema, previous: sourceSchema }),
  changeSchema.extend({ kind: z.literal("switch"), name: switchSchema, value: z.boolean() }),
  baseSchema.extend({
    kind: z.literal("command"),
    command: commandSchema,
    outcome: z.enum(["acked", "lateAck", "rejected", "busy", "timeout", "unknown", "insecure"]),
  }),
  observationSchema.extend({
    kind: z.literal("faultRaised"),
    code: z.number(),
    source: sourceSchema.nullable(),
  }),
  observationSchema.extend({
    kind: z.literal("faultCleared"),
    code: z.number(),
    /** Null unless the fault was observed from its start to its end. */
    durationMs: z.number().nullable(),
  }),
  observationSchema.extend({
    kind: z.literal("threshold"),
    reading: z.enum(ALERT_READINGS),
    level: z.enum(SEVERITIES),
    previous: z.enum(SEVERITIES),
    value: z.number(),
  }),
  baseSchema.extend({ kind: z.literal("shutDown") }),
]);

export type HistoryEvent = z.infer<typeof historyEventSchema>;
export type EventOfKind<Kind extends HistoryEvent["kind"]> = Extract<HistoryEvent, { kind: Kind }>;
export type LoggedOutcome = EventOfKind<"command">["outcome"];
