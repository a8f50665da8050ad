import { useEffect } from 'react';
import { useGetProfileQuery } from '../redux/api/account-endpoints';
import { useAppDispatch } from '../redux/hooks';
import { sessionRefreshed } from '../redux/reducers/session-reducer';
import { useOptionalSession } from './useSession';

/** Keeps the signed-in user's rights and company up to date. */
export function useProfileRefresh(): void {
  const dispatch = useAppDispatch();
  const session = useOptionalSession();
  const { currentData: profile } = useGetProfileQuery(undefined, {
    skip: session?.caller.kind !== 'user',
  });

  useEffect(() => {
    if (profile) {
      dispatch(
        sessionRefreshed({
          caller: { kind: 'user', user: profile.user },
          company: profile.company,
        }),
      );
    }
  }, [dispatch, profile]);
}
