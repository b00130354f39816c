import { hasIdentityChanged, type Profile } from '@vigenta/core';
import type { Context } from '../../platform/context';
import { createNotFoundError } from '../../platform/errors';
import { runWithUserLock } from '../accounts/users';
import { resetLinkToPending } from '../companies/activeLinks';
import { DriverProfileEntity } from './entities';
import { normalizeSearchText } from './searchText';

export async function getProfile({ database }: Context, driverId: string): Promise<Profile> {
  const row = await database.manager.findOneBy(DriverProfileEntity, { userId: driverId });
  if (row === null) throw createNotFoundError();
  const { userId, searchName, updatedAt, ...profile } = row;
  return profile;
}

export async function saveProfile(
  context: Context,
  driverId: string,
  profile: Profile,
): Promise<Profile> {
  await runWithUserLock(context.database, driverId, async (manager) => {
    const previous = await manager.findOneBy(DriverProfileEntity, { userId: driverId });
    const row = {
      ...profile,
      userId: driverId,
      searchName: normalizeSearchText(profile.fullName),
      updatedAt: context.clock.now(),
    };
    await manager.upsert(DriverProfileEntity, row, ['userId']);
    if (previous !== null && hasIdentityChanged(previous, profile)) {
      await resetLinkToPending(context, manager, driverId);
    }
  });
  return profile;
}
