import { createReachabilityTracker } from './reachability-tracker';

test('ignores the timeout of a request that started before the last response', () => {
  const onOutcome = jest.fn();
  const trackReachability = createReachabilityTracker(onOutcome);
  const reportSlowRequest = trackReachability();
  trackReachability()(true);

  reportSlowRequest(false);

  expect(onOutcome.mock.calls).toEqual([[true]]);
});

test('reports the failure of a request that started after the last response', () => {
  const onOutcome = jest.fn();
  const trackReachability = createReachabilityTracker(onOutcome);
  trackReachability()(true);

  trackReachability()(false);

  expect(onOutcome.mock.calls).toEqual([[true], [false]]);
});
