import type { Page } from '@playwright/test';

export interface GlCall {
  name: string;
  parameterCount: number;
}

/** Records every WebGL call of the contexts that the page uses from now on. */
export function startGlRecording(page: Page) {
  return page.evaluate(() => {
    globalThis.glCalls = [];
    const { prototype } = WebGL2RenderingContext;
    for (const [name, { value: method }] of Object.entries(Object.getOwnPropertyDescriptors(prototype))) {
      if (typeof method !== 'function' || name === 'constructor') continue;
      prototype[name] = function (...values) {
        globalThis.glCalls.push({ name, parameterCount: values.length });
        return method.apply(this, values);
      };
    }
  });
}

/** Returns the calls since the previous use of this function. */
export function takeGlCalls(page: Page): Promise<GlCall[]> {
  return page.evaluate(() => globalThis.glCalls.splice(0));
}

/** Splits `calls` at each clear, with which a frame begins. */
export function splitIntoFrames(calls: GlCall[]): GlCall[][] {
  const starts = calls.flatMap(({ name }, index) => (name === 'clear' ? [index] : []));
  return starts.map((start, index) => calls.slice(start, starts[index + 1]));
}

export function countDrawCalls(calls: GlCall[]) {
  return calls.filter(({ name }) => /^draw(Arrays|Elements)/.test(name)).length;
}
