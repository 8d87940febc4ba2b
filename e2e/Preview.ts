import { expect, type Page } from "@playwright/test";
import type { ScenarioName } from "../dev/scenarios";
import type { Simulator } from "../dev/simulator/createSimulator";
import type { Variant } from "./variants";

/** Units of the default scenario. */
export const UNIT_IDS = {
  shop: "C4:7F:51:A2:4F:2A",
  secondSac: "C4:7F:51:A2:0B:3E",
  inverter: "C4:7F:51:A2:91:C7",
  pump: "C4:7F:51:A2:77:D0",
};

const PAUSE_LEAD_MS = 400;

type ControlRole = "button" | "radio" | "switch";

/** Drives the browser preview through its accessible names, in the variant's language. */
export class Preview {
  readonly page: Page;
  readonly text: Variant["text"];

  constructor(page: Page, text: Variant["text"]) {
    this.page = page;
    this.text = text;
  }

  async openScenario(scenario: ScenarioName) {
    await this.page.goto(`/?panel=off&scenario=${scenario}`);
    await this.page.getByRole("heading").first().waitFor();
  }

  getControl(name: string | RegExp, role: ControlRole = "button") {
    return this.page.getByRole(role, { name, exact: true }).first();
  }

  pressControl(name: string | RegExp, role: ControlRole = "button") {
    return this.getControl(name, role).click();
  }

  waitForText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true }).first().waitFor();
  }

  /** Requires `page.clock.install()`. */
  advanceTime(durationMs: number) {
    return this.page.clock.runFor(durationMs);
  }

  /** Requires `page.clock.install()`. Skips a moment ahead, and retries when a busy machine misses it. */
  pauseClock() {
    return expect(async () => {
      await this.page.clock.pauseAt((await this.page.evaluate(() => Date.now())) + PAUSE_LEAD_MS);
    }).toPass({ intervals: [0] });
  }

  /** CSS animations run in real time, also while the clock is paused. Spinners never finish. */
  waitForAnimations() {
    return this.page.evaluate(async () => {
      const animations = document
        .getAnimations()
        .filter(({ effect }) => effect?.getTiming().iterations === 1);
      await Promise.allSettled(animations.map(({ finished }) => finished));
    });
  }

  callSimulator<Method extends keyof Simulator>(method: Method, ...args: unknown[]) {
    return this.page.evaluate(([name, values]) => globalThis.simulator[name](...values), [
      method,
      args,
    ] as const);
  }

  pressUnit(id: string) {
    return this.pressControl(new RegExp(id.replaceAll(":", "").slice(-4)));
  }

  async connectUnit(id: string) {
    await this.pressUnit(id);
    await this.getControl(this.text.device.menu.title).waitFor();
  }

  async openRenameSheet() {
    await this.pressControl(this.text.device.menu.title);
    await this.pressControl(this.text.device.menu.rename);
  }

  async renameUnit(nickname: string) {
    await this.openRenameSheet();
    await this.page.getByRole("textbox").fill(nickname);
    await this.pressControl(this.text.common.save);
    await this.page.getByRole("dialog").waitFor({ state: "detached" });
  }

  /** Confirms Shutdown and presses the hold button. `page.mouse.up()` releases it. */
  async startShutdownHold() {
    await this.pressControl(this.text.device.shutdown);
    await this.pressControl(this.text.command.confirm.shutdown.action);
    await this.getControl(this.text.command.hold.label).hover();
    await this.page.mouse.down();
  }

  /** Scrolls every visible list to its top or its bottom. */
  scrollTo(edge: "top" | "bottom") {
    return this.page.evaluate(
      (top) => {
        for (const element of document.querySelectorAll("div")) {
          if (getComputedStyle(element).overflowY === "auto") element.scrollTop = top;
        }
      },
      edge === "top" ? 0 : 100_000,
    );
  }
}
