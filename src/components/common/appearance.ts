import type { IconName } from "@/design-system/Icon";
import type { ColorName } from "@/design-system/palette";
import type { Command } from "@/domain/command";
import type { DeviceType } from "@/domain/device";
import type { PowerSource } from "@/domain/status";

export const DEVICE_APPEARANCE: Record<
  DeviceType,
  { icon: IconName; tint: ColorName; accent: ColorName }
> = {
  SAC: { icon: "swap-horiz", tint: "gridTint", accent: "gridAccent" },
  AESB: { icon: "bolt", tint: "batteryTint", accent: "batteryAccent" },
  SAPS: { icon: "water-drop", tint: "pumpTint", accent: "pumpAccent" },
};

export const SOURCE_APPEARANCE: Record<
  PowerSource,
  { icon: IconName; fill: ColorName; accent: ColorName }
> = {
  GRID: { icon: "electrical-services", fill: "gridFill", accent: "gridAccent" },
  SOLAR: { icon: "wb-sunny", fill: "solarFill", accent: "solarAccent" },
  GEN: { icon: "local-gas-station", fill: "generatorFill", accent: "generatorAccent" },
  HOUSE: { icon: "home", fill: "houseFill", accent: "houseAccent" },
};

export const OP_ICONS: Record<Command["op"], IconName> = {
  source: "swap-horiz",
  reset: "restart-alt",
  shutdown: "power-settings-new",
  inverter: "bolt",
  generator: "local-gas-station",
  fan: "air",
  alarm: "notifications",
  power: "power-settings-new",
};
