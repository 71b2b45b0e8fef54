import type { Language } from '@weftwatch/domain/contracts/members';
import { translateStarter } from '@weftwatch/domain/starterLists';
import type { Browser, BrowserContextOptions } from 'playwright-core';

import { translations } from '../../locales/translations';
import { handOn } from './hand';
import { screenSizes } from './sizes';
import { tour, type Visitor } from './tour';
import { loginOf, signInAs } from './visitors';

// To reach a control, Playwright scrolls even boxes that no person could, such as a sheet's frame.
const UNDO_FORCED_SCROLLING = `for (const box of document.querySelectorAll('div')) {
  if (box.scrollTop > 0 && getComputedStyle(box).overflowY === 'hidden') box.scrollTop = 0;
}`;

export interface Sitting {
  previewUrl: string;
  serverUrl: string;
  size: keyof typeof screenSizes;
  language: Language;
  /** Only the pictures whose names match. */
  only: RegExp;
}

/** Takes the tour at one size and in one language. Returns the pictures that it could not reach. */
export const takePictures = async (browser: Browser, sitting: Sitting) => {
  const { size, language } = sitting;
  const t = translations[language];
  const missed: string[] = [];

  const openApp = async (storageState?: BrowserContextOptions['storageState']) => {
    const page = await browser.newPage({
      storageState,
      viewport: screenSizes[size],
      deviceScaleFactor: 2,
      locale: `${language}-IN`,
      timezoneId: 'Asia/Kolkata',
    });
    await page.goto(sitting.previewUrl);
    await page.getByRole('heading').first().waitFor();
    page.setDefaultTimeout(10_000);
    const hand = handOn(page);
    await hand.settle();
    return { page, hand };
  };

  const signIn = async (visitor: Visitor) => {
    const login = await loginOf(sitting.serverUrl, visitor);
    if (!login) return undefined;
    const { page } = await openApp();
    await signInAs(page, t, login);

    return page
      .context()
      .storageState()
      .finally(() => void page.close());
  };

  for (const [visitor, pictures] of Object.entries(tour(t))) {
    const wanted = Object.entries(pictures).filter(([name]) => sitting.only.test(name));
    const signedIn = wanted.length > 0 ? await signIn(visitor as Visitor) : undefined;

    for (const [name, steps] of wanted) {
      const { page, hand } = await openApp(signedIn);
      const path = `screenshots/${language}/${size}/${name}.png`;
      try {
        for (const step of steps) {
          if (typeof step === 'function') await step(hand);
          else await hand.tap(typeof step === 'string' ? translateStarter(language, step) : step);
        }
        await page.getByText(t.connection.crashTitle).waitFor({ state: 'detached' });
      } catch {
        missed.push(path);
      }
      await page.mouse.move(0, 0);
      await page.evaluate(UNDO_FORCED_SCROLLING);
      await hand.settle();
      await page.screenshot({ path });
      await page.close();
    }
  }
  return missed;
};
