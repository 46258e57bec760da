// Usage: npm run screenshots [-- SCENARIO_PATTERN [VARIANT_PATTERN]]
import { launchChromium } from './chromium.mjs';
import { serveProductionBuild } from './serveProductionBuild.mjs';

const OUTPUT_DIRECTORY = 'build/screenshots';
const ANIMATION_DELAY_MS = 500;

const REGULAR_PHONE = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
  clock: 24,
};
const SMALL_PHONE = {
  viewport: { width: 320, height: 568 },
  insets: { top: 20 },
  clock: 12,
};
const VARIANTS = [
  { name: 'light', colorScheme: 'light', ...REGULAR_PHONE },
  { name: 'dark', colorScheme: 'dark', ...REGULAR_PHONE },
  { name: 'small-light', colorScheme: 'light', ...SMALL_PHONE },
  { name: 'small-dark', colorScheme: 'dark', ...SMALL_PHONE },
];

async function captureVariant(browser, baseUrl, variant, scenarioPattern) {
  const { name, colorScheme, viewport, insets, clock } = variant;
  const page = await browser.newPage({
    viewport,
    colorScheme,
    deviceScaleFactor: 2,
    reducedMotion: 'reduce',
  });
  page.on('pageerror', error => {
    throw new Error(`Uncaught error at ${page.url()}`, { cause: error });
  });
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.goto(baseUrl);
  await page.waitForSelector('body[data-ready]');
  const scenarioNames = await page.evaluate(() =>
    window.doorbyDev.getScenarioNames(),
  );

  for (const scenarioName of scenarioNames.filter(candidate =>
    candidate.match(scenarioPattern),
  )) {
    await page.goto(`${baseUrl}?scenario=${scenarioName}&clock=${clock}`);
    await page.waitForSelector('body[data-ready]').catch(cause => {
      throw new Error(`scenario="${scenarioName}" did not finish`, { cause });
    });
    await page.waitForTimeout(ANIMATION_DELAY_MS);
    await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${name}/${scenarioName}.png`,
    });
  }
}

const [scenarioPattern = '', variantPattern = ''] = process.argv.slice(2);
const server = await serveProductionBuild('dev', 'build/preview');
const browser = await launchChromium();
try {
  await Promise.all(
    VARIANTS.filter(({ name }) => name.match(variantPattern)).map(variant =>
      captureVariant(browser, server.url, variant, scenarioPattern),
    ),
  );
  console.log(`Wrote screenshots to ${OUTPUT_DIRECTORY}`);
} finally {
  await browser.close();
  await server.close();
}
