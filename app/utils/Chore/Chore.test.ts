import {Chore} from './Chore';

beforeEach(() => jest.useFakeTimers({now: 0}));
afterEach(() => jest.useRealTimers());

test('failing work is retried after a doubling delay, at most a minute apart', async () => {
  const seconds = [];
  await new Chore(() => Promise.reject(seconds.push(Date.now() / 1000))).run();
  await jest.advanceTimersByTimeAsync(200_000);
  expect(seconds).toEqual([0, 2, 6, 14, 30, 62, 122, 182]);
});

test('requests made during an attempt lead to one more', async () => {
  const work = jest.fn(async () => undefined);
  const chore = new Chore(work);
  await Promise.all([chore.run(), chore.run(), chore.run()]);
  expect(work).toHaveBeenCalledTimes(2);
});
