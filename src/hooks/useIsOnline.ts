import { useAppSelector } from '../redux/hooks';
import { useIsDemo } from './useSession';

/** Whether the backend can be reached. The demo's always can. */
export function useIsOnline(): boolean {
  const isDemo = useIsDemo();
  return useAppSelector(state => state.connection.isOnline) || isDemo;
}
