export const PLATE = 'rounded-control px-3 pb-3';
export const FIGURE = 'font-figure text-caption';
export const BRACKET = {height: 5, borderWidth: 1.5, borderTopWidth: 0};
