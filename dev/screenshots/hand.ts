import type { Page } from 'playwright-core';

// Long enough for a sheet to slide in, or a screen to fetch.
const SETTLE_MS = 700;

/** Works the app as a person would. Of several matches it takes the last, which is on top. */
export const handOn = (page: Page) => {
  const settle = () => page.waitForTimeout(SETTLE_MS);
  const labelled = (label: string | RegExp) => page.getByLabel(label, { exact: true });
  const find = (words: string | RegExp) =>
    labelled(words)
      .or(page.getByText(words, { exact: true }))
      .filter({ visible: true })
      .last();

  const scroll = async (points: number) => {
    const { width = 0, height = 0 } = page.viewportSize() ?? {};
    await page.mouse.move(width / 2, height / 2);
    await page.mouse.wheel(0, points);
    await settle();
  };

  return {
    settle,
    scroll,
    /** Scrolls on while a long list has yet to mount what is wanted. */
    tap: async (...labels: (string | RegExp)[]) => {
      for (const label of labels) {
        for (let tries = 0; tries < 12 && (await find(label).count()) === 0; tries += 1)
          await scroll(600);
        await find(label).click();
        await settle();
      }
    },
    type: (label: string, text: string) =>
      labelled(label).filter({ visible: true }).last().fill(text),
    key: async (digits: string) => {
      for (const digit of digits) await labelled(digit).last().click();
    },
    goOffline: async () => {
      await page.route(
        (url) => url.port !== new URL(page.url()).port,
        (route) => route.abort(),
      );
      await page.routeWebSocket(/\/live$/, (socket) => socket.close());
      await page.reload();
      await settle();
    },
  };
};

export type Hand = ReturnType<typeof handOn>;
