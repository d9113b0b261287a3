export type InTurn = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks in the order given, each after the one before has settled. */
export function oneAtATime(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}
