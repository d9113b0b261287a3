import {extendTailwindMerge} from 'tailwind-merge';

/** Joins class names; of two that set the same property, the later wins. */
export const classNames = extendTailwindMerge({
  extend: {
    theme: {
      spacing: ['xs', 's', 'm', 'l', 'xl', 'touch'],
      container: ['column'],
      radius: ['control', 'card'],
      text: ['caption', 'body', 'heading', 'title', 'display'],
    },
  },
});
