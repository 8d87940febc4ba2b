/**
 * The only colour literals of the app. `*Fill` pairs with `fillText`, `*Tint` pairs with `text`, and
 * `*Accent` is for lines and bars.
 */
const LIGHT_PALETTE = {
  background: "#F3F2EE",
  surface: "#FFFFFF",
  surfaceVariant: "#E7E5DF",
  outline: "#757C86",
  divider: "#E4E2DC",
  text: "#111317",
  secondaryText: "#525963",
  primary: "#111317",
  onPrimary: "#FFFFFF",
  success: "#146C36",
  warningIndicator: "#C96F00",
  gridFill: "#B5D2FF",
  solarFill: "#FFDF7E",
  generatorFill: "#FBC5A3",
  houseFill: "#D5C9FF",
  fillText: "#111317",
  warning: "#854D00",
  warningTint: "#FCEBCB",
  critical: "#B3211A",
  criticalTint: "#FBE3E0",
  criticalButton: "#C62828",
  gridTint: "#B5D2FF",
  gridAccent: "#17479A",
  solarAccent: "#6E5000",
  generatorAccent: "#8C3A10",
  houseAccent: "#4F35A3",
  batteryTint: "#A5E5BE",
  batteryAccent: "#12612F",
  pumpTint: "#A2E0E3",
  pumpAccent: "#0B5E63",
  scrim: "rgba(0, 0, 0, 0.55)",
  criticalButtonActive: "#7F1515",
  onCriticalButton: "#FFFFFF",
};

export type ColorName = keyof typeof LIGHT_PALETTE;
export type Palette = Record<ColorName, string>;

const DARK_PALETTE: Palette = {
  background: "#0F1114",
  surface: "#1A1D22",
  surfaceVariant: "#272B32",
  outline: "#7C8591",
  divider: "#2B3038",
  text: "#FFFFFF",
  secondaryText: "#A6ADB7",
  primary: "#FFFFFF",
  onPrimary: "#0F1114",
  success: "#4ADE80",
  warningIndicator: "#FFB84D",
  gridFill: "#9CC3FF",
  solarFill: "#FFD659",
  generatorFill: "#FFB48A",
  houseFill: "#C9B8FF",
  fillText: "#111317",
  warning: "#FFB84D",
  warningTint: "#33260F",
  critical: "#FF8078",
  criticalTint: "#391A19",
  criticalButton: "#C62828",
  gridTint: "#1B4FA3",
  gridAccent: "#8AB8FF",
  solarAccent: "#FFD659",
  generatorAccent: "#FFAD80",
  houseAccent: "#C3B0FF",
  batteryTint: "#1C6B40",
  batteryAccent: "#5FE39A",
  pumpTint: "#11696F",
  pumpAccent: "#62DDE3",
  scrim: "rgba(0, 0, 0, 0.65)",
  criticalButtonActive: "#7F1515",
  onCriticalButton: "#FFFFFF",
};

export type ThemeName = "light" | "dark";

export const PALETTES: Record<ThemeName, Palette> = { light: LIGHT_PALETTE, dark: DARK_PALETTE };
