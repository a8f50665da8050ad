import type { Profile } from '../../api/auth';
import { requireUser } from '../access';
import type { UseCaseContext } from '../context';

export async function getProfile({ caller, company }: UseCaseContext): Promise<Profile> {
  return { user: requireUser(caller), company };
}
