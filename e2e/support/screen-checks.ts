import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const RAW_VALUE_PATTERNS = [
  /\{\{\w+\}\}/,
  /\b(undefined|null|NaN|Invalid Date)\b/,
  /\b[a-z]+_[a-z_]+\b/,
  /\b\d{4}-\d\d-\d\dT/,
  /\b[\da-f]{8}-[\da-f]{4}-/,
];

/** Opens `url` as the browser's Forward button would, which is much faster than a page load. */
export async function navigateInApp(page: Page, url: string): Promise<void> {
  await page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
    return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
  }, url);
  // React Navigation writes its own state to the history entry once it has opened the route.
  await expect
    .poll(() => page.evaluate(() => history.state), `No route opened ${url}`)
    .not.toBeNull();
}

export async function waitForScreen(page: Page): Promise<void> {
  await expect(page.getByRole('main').getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: /^(Loading|Memuat)/ })).toHaveCount(0);
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  // By default, every scan sends and compiles axe's 1 MB of source again.
  const isAxeLoaded = await page.evaluate(() => 'axe' in window);
  const axeSource = isAxeLoaded ? '/* Already loaded. */' : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    // The app has no frames, so the scan needs no second page to merge their results.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `axe ${id}: ${nodes[0]?.html} ${nodes[0]?.failureSummary}`);
}

/** Runs in the page. Finds text that crosses the window's edge or is wider than its own box. */
function findOverflowingTexts(): string[] {
  function isInHorizontalScroller(element: Element | null): boolean {
    if (!element) return false;
    const isScroller = ['auto', 'scroll'].includes(getComputedStyle(element).overflowX);
    return isScroller || isInHorizontalScroller(element.parentElement);
  }

  function isOverflowing(element: Element): boolean {
    const { left, right } = element.getBoundingClientRect();
    const isEllipsized = getComputedStyle(element).textOverflow === 'ellipsis';
    if (!isEllipsized && element.scrollWidth > element.clientWidth + 1) return true;
    // A closed swipe action lies entirely to the left of the window.
    const crossesEdge = (left < -1 && right > 0) || right > innerWidth + 1;
    return crossesEdge && !isInHorizontalScroller(element);
  }

  // react-native-web gives this attribute to each outermost <Text>.
  return [...document.querySelectorAll('[dir="auto"]:not(input, textarea)')]
    .filter((element) => element.checkVisibility() && isOverflowing(element))
    .map((element) => `overflow: ${element.textContent}`);
}

async function findRawValues(page: Page): Promise<string[]> {
  const text = await page.locator('body').innerText();
  const rawValues = RAW_VALUE_PATTERNS.flatMap((pattern) => pattern.exec(text)?.[0] ?? []);
  return rawValues.map((value) => `raw value: ${value}`);
}

export async function findScreenFaults(page: Page): Promise<string[]> {
  return [
    ...(await findSeriousViolations(page)),
    ...(await page.evaluate(findOverflowingTexts)),
    ...(await findRawValues(page)),
  ];
}
