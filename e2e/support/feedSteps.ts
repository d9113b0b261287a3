import type {Page} from '@playwright/test';

/** Scrolls the public entries until this many different cards have been drawn, and returns their texts in that order. */
export const scrollThroughCards = (page: Page, count: number): Promise<string[]> =>
  page.getByTestId('shared-entries').last().evaluate(async (list, wanted) => {
    // The list draws only the cards near the window, so they are gathered on the way.
    const texts = new Set<string>();
    for (;;) {
      const cards = [...list.querySelectorAll<HTMLElement>('[role=article]')];
      for (const card of cards) texts.add(card.innerText);
      if (texts.size >= wanted) return [...texts];
      cards.at(-1)?.scrollIntoView({block: 'start'});
      await new Promise(requestAnimationFrame);
    }
  }, count);
