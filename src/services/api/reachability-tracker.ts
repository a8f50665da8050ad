/** Called as a request starts. Returns the function that takes the outcome of that request. */
export type ReachabilityTracker = () => (isReachable: boolean) => void;

/** Ignores the failure of a request if the server has answered another since that one started. */
export function createReachabilityTracker(
  onOutcome: (isReachable: boolean) => void,
): ReachabilityTracker {
  let responseCount = 0;
  return () => {
    const initialResponseCount = responseCount;
    return isReachable => {
      if (isReachable) {
        responseCount += 1;
        onOutcome(true);
      } else if (responseCount === initialResponseCount) {
        onOutcome(false);
      }
    };
  };
}
