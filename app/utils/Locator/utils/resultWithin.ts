/** For work that is welcome but not needed: null if it fails or takes too long. */
export function resultWithin<Result>(ms: number, work: () => Promise<Result>): Promise<Result | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), ms);
    work().then(resolve, () => resolve(null)).finally(() => clearTimeout(timer));
  });
}
