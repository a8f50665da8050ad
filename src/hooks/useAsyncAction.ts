import { useRef, useState } from 'react';
import { toApiFailure } from '../services/api/api-failure';
import { useServices } from './useRuntime';

export interface AsyncAction<Args extends unknown[] = []> {
  /** Never rejects, and does nothing while an earlier run is in progress. */
  runAction: (...args: Args) => Promise<void>;
  isRunning: boolean;
  /** What the last run threw. */
  error: unknown;
}

export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): AsyncAction<Args> {
  const { crashReporter } = useServices();
  const [state, setState] = useState<{ isRunning: boolean; error?: unknown }>({ isRunning: false });
  // State alone would let through a second press that arrives before the next render.
  const isRunningRef = useRef(false);

  async function runAction(...args: Args): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setState({ isRunning: true });
    try {
      await action(...args);
      setState({ isRunning: false });
    } catch (error) {
      if (error instanceof Error && toApiFailure(error).code === 'appError') {
        crashReporter.reportError(error);
      }
      setState({ isRunning: false, error });
    } finally {
      isRunningRef.current = false;
    }
  }

  return { runAction, isRunning: state.isRunning, error: state.error };
}
