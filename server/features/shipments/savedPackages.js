import { getPlan, PLANS } from '@parcelwren/rules/plans';
import { runTransaction } from '../../db/queries.js';
import { ApiError, NotFoundError } from '../../http/errors.js';
import { lockUser } from '../accounts/userQueries.js';
import {
  deleteSavedPackage,
  insertSavedPackage,
  listSavedPackages,
} from './savedPackageQueries.js';

/** The plan limits only adding, so packages saved under Plus stay usable after it ends. */
export function addSavedPackage({ pool, clock }, user, savedPackage) {
  const now = clock.now();
  const { maxSavedPackages } = PLANS[getPlan(user, now)];
  return runTransaction(pool, async (transaction) => {
    await lockUser(transaction, user.id);
    const savedPackages = await listSavedPackages(transaction, user.id);
    if (savedPackages.length >= maxSavedPackages) {
      const message = `Your plan keeps up to ${maxSavedPackages} saved packages.`;
      throw new ApiError(403, 'plan_limit', message);
    }
    return insertSavedPackage(transaction, { userId: user.id, savedPackage, now });
  });
}

export async function removeSavedPackage({ pool }, user, packageId) {
  if (!(await deleteSavedPackage(pool, { userId: user.id, packageId }))) {
    throw new NotFoundError();
  }
}
