import type { Page } from '@playwright/test';

export interface DeviceConditions {
  readonly fontScale: number;
  readonly insets: { top: number; right: number; bottom: number; left: number };
}

const configuredPages = new WeakSet<Page>();

/** Emulates the system's text size and safe areas, which a browser lacks. */
export async function applyDeviceConditions(page: Page, { fontScale, insets }: DeviceConditions) {
  if (!configuredPages.has(page)) {
    configuredPages.add(page);
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  }
  // react-native-web inserts a rule when its style sheet is created, so each call looks for new rules.
  await page.evaluate((scale) => {
    const rules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules]);
    for (const { style } of rules.filter((rule) => rule instanceof CSSStyleRule)) {
      for (const property of ['font-size', 'line-height']) {
        const value = style.getPropertyValue(property);
        if (/^[\d.]+px$/.test(value)) style.setProperty(property, `calc(${value} * var(--font-scale))`);
      }
    }
    document.documentElement.style.setProperty('--font-scale', String(scale));
    for (const element of document.querySelectorAll<HTMLElement>('[dir="auto"]')) {
      // The DOM does not receive maxFontSizeMultiplier, so it is read from the Text component.
      let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber$'))];
      while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
      const maximumScale = fiber?.memoizedProps.maxFontSizeMultiplier;
      if (maximumScale < scale) element.style.setProperty('--font-scale', String(maximumScale));
    }
  }, fontScale);
}
