/** Renders every PNG in assets/ from assets/mark.svg. */
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { chromium } from "@playwright/test";
import { getChromiumPath } from "../e2e/chromium";

const ASSETS_DIRECTORY = join(__dirname, "../assets");
const BACKGROUND_STYLE = "background: #0F1114";

interface IconVariant {
  fileName: string;
  sizePx: number;
  /** Size of the mark's view box relative to the image. */
  markScale: number;
  style: string;
}

/** Keeps the mark inside the 66 dp circle that every launcher shows of a 108 dp layer. */
const ADAPTIVE_SCALE = 0.62;

const VARIANTS: IconVariant[] = [
  { fileName: "icon.png", sizePx: 1024, markScale: 1, style: BACKGROUND_STYLE },
  { fileName: "adaptive-icon.png", sizePx: 432, markScale: ADAPTIVE_SCALE, style: "" },
  {
    fileName: "monochrome-icon.png",
    sizePx: 432,
    markScale: ADAPTIVE_SCALE,
    style: "filter: brightness(0) invert(1)",
  },
  // The tile gives the yellow its contrast on the light splash, and is invisible on the dark one.
  {
    fileName: "splash-icon.png",
    sizePx: 512,
    markScale: 1,
    style: `${BACKGROUND_STYLE}; border-radius: 24%`,
  },
];

async function renderIcons(): Promise<void> {
  const mark = readFileSync(join(ASSETS_DIRECTORY, "mark.svg"), "utf8");
  const browser = await chromium.launch({ executablePath: getChromiumPath() });
  try {
    for (const { fileName, sizePx, markScale, style } of VARIANTS) {
      const page = await browser.newPage({ viewport: { width: sizePx, height: sizePx } });
      await page.setContent(`
        <style>svg { display: block; scale: ${markScale} }</style>
        <body style="margin: 0"><div style="${style}">${mark}</div></body>
      `);
      await page.screenshot({ path: join(ASSETS_DIRECTORY, fileName), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
