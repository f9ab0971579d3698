import { subDays, subHours } from 'date-fns';

import type { BodyEntry, Post } from '../../../src/api/generated';
import { toCalendarDate } from '../../../src/domain/dates';
import { roundToDecimals } from '../../../src/domain/numbers';
import { createRecordBase } from '../../../src/sync/localRecord';
import { pushRecords } from '../../stack/apiUser';
import { uploadImage } from '../../stack/mediaUpload';
import { renderPhysique, type Appearance } from '../physiqueArtwork';
import { createSeededId, getSeededFraction } from '../seeds';
import type { DemoUser } from '../types';
import { createPost } from './posts';

const ENTRY_INTERVAL_DAYS = 6;
const NEWEST_ENTRY_AGE_HOURS = 10;
const WEIGHT_NOISE_KG = 0.6;

/** Entries are indexed from the newest. */
interface TimelineTemplate {
  entryCount: number;
  oldestWeightKg: number;
  newestWeightKg: number;
  appearance: Appearance;
  photoIndexes: number[];
  notesByIndex: Record<number, string>;
  sharedIndex: number;
  caption: string;
}

/** By login name. */
const TIMELINES: Record<string, TimelineTemplate> = {
  sam: {
    entryCount: 42,
    oldestWeightKg: 88.4,
    newestWeightKg: 81.6,
    appearance: { wall: '#C9C4F2', skin: '#F0C3A0', hair: '#4A2F20', shorts: '#1C1C1E' },
    photoIndexes: [0, 2, 15, 28, 41],
    notesByIndex: {
      0: 'Morning, fasted',
      5: 'Belt is one notch tighter',
      15: 'Sleeping better, lifts still going up',
      41: 'Day one',
    },
    sharedIndex: 2,
    caption: 'Eight months of not skipping breakfast or leg day.',
  },
  dario: {
    entryCount: 15,
    oldestWeightKg: 93.5,
    newestWeightKg: 87.2,
    appearance: { wall: '#9FE0D0', skin: '#D9A077', hair: '#2B1D16', shorts: '#5B52B5' },
    photoIndexes: [0, 14],
    notesByIndex: { 0: 'Same light, same time of day.' },
    sharedIndex: 0,
    caption: 'Week 12 of the cut. Four to go.',
  },
};

export async function loadTimelines(users: DemoUser[], now: Date): Promise<void> {
  for (const user of users) {
    const template = TIMELINES[user.loginName];
    if (template) {
      await loadTimeline(user, template, now);
    }
  }
}

async function loadTimeline(user: DemoUser, template: TimelineTemplate, now: Date): Promise<void> {
  const entries = Array.from({ length: template.entryCount }, (_, index) =>
    generateEntry(user, template, index, now),
  );
  await Promise.all(
    entries.map(async ({ photoMediaId }, index) => {
      if (photoMediaId !== null) {
        const photo = renderPhysique(template.appearance, getProgress(template, index));
        await uploadImage(user, photoMediaId, photo);
      }
    }),
  );
  const posts = entries
    .filter(({ shared }) => shared)
    .map((entry): Post => ({
      ...createPost(user, 'timeline', entry.id, entry.createdAt),
      caption: template.caption,
      timelineParts: { photo: true, weight: true, note: entry.note !== null },
    }));
  await pushRecords(user, [
    ...entries.map((data) => ({ kind: 'body_entry' as const, data })),
    ...posts.map((data) => ({ kind: 'post' as const, data })),
  ]);
}

/** Returns 0 for the oldest entry and 1 for the newest. */
function getProgress({ entryCount }: TimelineTemplate, index: number): number {
  return 1 - index / (entryCount - 1);
}

function generateEntry(
  user: DemoUser,
  template: TimelineTemplate,
  index: number,
  now: Date,
): BodyEntry {
  const { oldestWeightKg, newestWeightKg } = template;
  const id = createSeededId(user.loginName, 'timeline', index);
  const createdAt = subDays(subHours(now, NEWEST_ENTRY_AGE_HOURS), index * ENTRY_INTERVAL_DAYS);
  const trendKg = oldestWeightKg + (newestWeightKg - oldestWeightKg) * getProgress(template, index);
  const noiseKg = (getSeededFraction(id) - 0.5) * WEIGHT_NOISE_KG;
  return {
    ...createRecordBase(id, createdAt),
    userId: user.id,
    importId: null,
    date: toCalendarDate(createdAt),
    weightKg: roundToDecimals(trendKg + noiseKg, 1),
    enteredUnit: 'kg',
    photoMediaId: template.photoIndexes.includes(index) ? createSeededId(id, 'photo') : null,
    note: template.notesByIndex[index] ?? null,
    shared: index === template.sharedIndex,
  };
}
