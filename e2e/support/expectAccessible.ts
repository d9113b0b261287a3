import AxeBuilder from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';

const GRAVE = ['serious', 'critical'];

/** axe finds no breach of WCAG A or AA, and no other serious fault. It tries again, as text that is fading in lacks contrast. */
export const expectAccessible = (page: Page, screen?: string) => expect.poll(async () => {
  const {violations} = await new AxeBuilder({page}).analyze();
  return violations
    .filter(({impact, tags}) => GRAVE.includes(impact!) || tags.some((tag) => /^wcag2\d?aa?$/.test(tag)))
    .map(({id, nodes}) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
}, {message: screen, timeout: 60_000}).toEqual([]);
