import {sendUnlessStalled} from './sendUnlessStalled';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a call lives while it makes progress, and fails after 15 s without any', async () => {
  const transport = jest.fn(({signal}) => new Promise((_, reject) => signal.addEventListener('abort', reject)));
  const failed = jest.fn();
  sendUnlessStalled(transport, {signal: new AbortController().signal}).catch(failed);
  for (let step = 0; step < 10; step++) {
    await jest.advanceTimersByTimeAsync(14_000);
    transport.mock.calls[0][0].onProgress();
  }
  await jest.advanceTimersByTimeAsync(14_999);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(failed).toHaveBeenCalledWith(expect.objectContaining({status: 0, message: 'The server took too long to answer.'}));
});
