/** A phone's map is part of the app, and has nothing to fetch. */
export const prepareMap = (): void => undefined;
