export const LINK_PREFIX = 'knurl://';

export interface LinkTarget {
  type: 'workout' | 'post' | 'profile';
  id: string;
}

export function createLinkUrl({ type, id }: LinkTarget): string {
  return `${LINK_PREFIX}${type}/${id}`;
}
