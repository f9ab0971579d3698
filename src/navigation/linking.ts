import * as v from 'valibot';

import { LINK_PREFIX } from '../features/links/linkUrls';
import { inviteCodeSchema } from '../features/trainer/inviteCode';
import type { RootRoutes } from './types';

export type LinkRoute = {
  [Name in keyof RootRoutes]: { name: Name; params: RootRoutes[Name] };
}[keyof RootRoutes];

const INVALID_LINK_ROUTE: LinkRoute = { name: 'InvalidLink', params: undefined };

const idSchema = v.pipe(v.string(), v.uuid());

/** Returns the screen that `url` opens, or null for a URL that is not meant for navigation. */
export function parseLinkUrl(url: string): LinkRoute | null {
  // Ids are compared as strings, and the app stores them in lower case.
  const normalizedUrl = url.toLowerCase().replace(/[?#].*$/, '');
  if (!normalizedUrl.startsWith(LINK_PREFIX)) {
    return null;
  }
  const [type, ...values] = normalizedUrl.slice(LINK_PREFIX.length).split('/').filter(Boolean);
  // The sign-in service consumes its own redirect.
  if (type === undefined || type === 'sign-in') {
    return null;
  }
  return getLinkRoute(type, values.join('/'));
}

function getLinkRoute(type: string, value: string): LinkRoute {
  if (type === 'join') {
    const { success, output: code } = v.safeParse(inviteCodeSchema, value);
    return success ? { name: 'JoinTrainer', params: { code } } : INVALID_LINK_ROUTE;
  }
  if (!v.is(idSchema, value)) {
    return INVALID_LINK_ROUTE;
  }
  switch (type) {
    case 'workout':
      return { name: 'WorkoutDetail', params: { workoutId: value } };
    case 'post':
      return { name: 'PostDetail', params: { postId: value } };
    case 'profile':
      return { name: 'UserProfile', params: { userId: value } };
    default:
      return INVALID_LINK_ROUTE;
  }
}
