import { requireSuccess, type ApiUser } from './apiUser';

export async function enableTrainerMode(user: ApiUser, bio: string): Promise<void> {
  await requireSuccess(user.api.PUT('/trainer/mode', { body: { bio } }));
}

/** Links `client` to `trainer` through a new invite, unless `client` has a trainer. */
export async function linkClient(trainer: ApiUser, client: ApiUser): Promise<void> {
  const { link } = await requireSuccess(client.api.GET('/me/trainer'));
  if (link === null) {
    const { code } = await requireSuccess(trainer.api.POST('/trainer/invites'));
    await requireSuccess(client.api.POST('/trainer/join', { body: { code } }));
  }
}
