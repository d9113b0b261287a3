/** A phone has no page to close. */
export const useUnloadWarning: (shouldWarn: boolean) => void = () => undefined;
