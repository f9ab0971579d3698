import { updateAccount } from '../../stack/apiUser';
import { uploadImage } from '../../stack/mediaUpload';
import { type Portrait, renderPortrait } from '../artwork';
import { createSeededId } from '../seeds';
import type { DemoUser } from '../types';

/** By login name. The other lifters keep their initials. */
const PORTRAITS: Record<string, Portrait> = {
  sam: {
    background: '#9B93E4',
    skin: '#F0C3A0',
    hair: '#4A2F20',
    hairStyle: 'short',
    shirt: '#1C1C1E',
  },
  maya: {
    background: '#FFB066',
    skin: '#8D5A3B',
    hair: '#1C1C1E',
    hairStyle: 'curly',
    shirt: '#5B52B5',
  },
  dario: {
    background: '#7CD6C0',
    skin: '#D9A077',
    hair: '#2B1D16',
    hairStyle: 'short',
    shirt: '#FFFFFF',
    hasBeard: true,
  },
  ingrid: {
    background: '#6FA8E8',
    skin: '#F7D5BC',
    hair: '#E8C05A',
    hairStyle: 'bun',
    shirt: '#C9372C',
  },
  priya: {
    background: '#F5A3B8',
    skin: '#B97C52',
    hair: '#1C1C1E',
    hairStyle: 'long',
    shirt: '#1F7A6B',
  },
  marcus: {
    background: '#FFE44D',
    skin: '#7A4B30',
    hair: '#1C1C1E',
    hairStyle: 'shaved',
    shirt: '#2E2E32',
    hasBeard: true,
  },
  lena: {
    background: '#B7E07A',
    skin: '#F3CBAE',
    hair: '#A8472A',
    hairStyle: 'bun',
    shirt: '#1C1C1E',
  },
  elif: {
    background: '#FFC9A3',
    skin: '#E2AE86',
    hair: '#3A2418',
    hairStyle: 'long',
    shirt: '#5B52B5',
  },
  ravi: {
    background: '#8FD0F0',
    skin: '#A96F48',
    hair: '#1C1C1E',
    hairStyle: 'short',
    shirt: '#C9372C',
  },
  tomas: {
    background: '#C9C4F2',
    skin: '#F7D5BC',
    hair: '#B98A4A',
    hairStyle: 'short',
    shirt: '#1F7A6B',
    hasBeard: true,
  },
};

export async function loadAvatars(users: DemoUser[]): Promise<void> {
  for (const user of users) {
    const portrait = PORTRAITS[user.loginName];
    if (portrait) {
      const avatarMediaId = createSeededId(user.loginName, 'avatar');
      await uploadImage(user, avatarMediaId, renderPortrait(portrait));
      await updateAccount(user, { avatarMediaId });
    }
  }
}
