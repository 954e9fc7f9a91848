import type { Page } from '@playwright/test';

const MINIMUM_TARGET_SIZE = 44;

/** Describes each visible control that lacks a role, a label, its state or a full touch target. */
export function findControlFaults(page: Page): Promise<string[]> {
  return page.evaluate((minimumSize) => {
    const stateAttributes = {
      tab: 'aria-selected',
      radio: 'aria-checked',
      switch: 'aria-checked',
      checkbox: 'aria-checked',
      slider: 'aria-valuetext',
    };
    const controls = document.querySelectorAll('[tabindex="0"], button, input, textarea, [role="slider"]');
    return [...controls].flatMap((control) => {
      const { width, height } = control.getBoundingClientRect();
      if (width * height === 0 || control.closest('[aria-hidden="true"]')) return [];
      const role = control.getAttribute('role') ?? (control.matches('input, textarea') ? 'textbox' : null);
      const label = control.getAttribute('aria-label');
      const stateAttribute = stateAttributes[role];
      const faults = [
        !role && 'no role',
        !label && 'no label',
        stateAttribute && !control.hasAttribute(stateAttribute) && `no ${stateAttribute}`,
        Math.round(Math.min(width, height)) < minimumSize && `target of ${Math.round(width)}×${Math.round(height)}`,
      ];
      return faults.filter(Boolean).map((fault) => `${role} "${label ?? control.textContent}": ${fault}`);
    });
  }, MINIMUM_TARGET_SIZE);
}

/** Returns the cut-off texts of fields, tables, tabs and choices. Elsewhere a user's long name may be cut off. */
export function findClippedTexts(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    [...document.querySelectorAll('[dir="auto"]')]
      .filter((element) => {
        if (element.scrollWidth <= element.clientWidth) return false;
        // Only a phone can shrink such a text, and the DOM does not receive the prop.
        let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber$'))];
        while (fiber && !fiber.memoizedProps?.adjustsFontSizeToFit) fiber = fiber.return;
        return Boolean(fiber ?? element.closest('[role="radio"], [role="tab"], [role="toolbar"]'));
      })
      .map((element) => element.textContent),
  );
}
