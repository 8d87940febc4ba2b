import type { TextStyle } from "react-native";

export const SPACE = { gutter: 18, gap: 10, card: 16, compactCard: 12 } as const;
export const RADIUS = { sheet: 28, card: 20, button: 18, chip: 16 } as const;
export const SIZE = { touchTarget: 48, button: 56, row: 56, maxContentWidth: 560 } as const;
export const OPACITY = { pressed: 0.65, disabled: 0.45 } as const;

/** Reanimated's `withTiming` skips these animations when the system asks for reduced motion. */
export const DURATION_MS = { control: 160, sheet: 240, transition: 300 } as const;

/** PostScript names of the natively embedded fonts. Each weight is its own family. */
const FONTS = {
  medium: "Archivo-Medium",
  bold: "Archivo-Bold",
  extraBold: "Archivo-ExtraBold",
  mono: "SpaceMono-Regular",
} as const;

export const TYPOGRAPHY = {
  primaryReading: {
    fontFamily: FONTS.extraBold,
    fontSize: 60,
    lineHeight: 66,
    letterSpacing: -2,
    fontVariant: ["tabular-nums"],
  },
  primaryUnit: { fontFamily: FONTS.extraBold, fontSize: 28, letterSpacing: 0 },
  reading: {
    fontFamily: FONTS.extraBold,
    fontSize: 30,
    lineHeight: 36,
    letterSpacing: -0.6,
    fontVariant: ["tabular-nums"],
  },
  unit: { fontFamily: FONTS.extraBold, fontSize: 16, letterSpacing: 0 },
  headline: { fontFamily: FONTS.extraBold, fontSize: 32, lineHeight: 36, letterSpacing: -0.8 },
  screenTitle: { fontFamily: FONTS.extraBold, fontSize: 26, lineHeight: 30, letterSpacing: -0.5 },
  sheetTitle: { fontFamily: FONTS.extraBold, fontSize: 22, lineHeight: 26, letterSpacing: -0.3 },
  label: {
    fontFamily: FONTS.extraBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: "uppercase",
  },
  badge: { fontFamily: FONTS.extraBold, fontSize: 11, lineHeight: 14, letterSpacing: 0.4 },
  rowTitle: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 21 },
  control: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 18 },
  segment: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 17 },
  lead: { fontFamily: FONTS.medium, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 21 },
  detail: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.mono, fontSize: 12, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Text that is already large, or that sits in a row of fixed columns, grows by at most this factor. */
export const LIMITED_FONT_SCALE = 1.3;
