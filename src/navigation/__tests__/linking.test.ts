import { parseLinkUrl } from '../linking';

const ID = '0198c0de-0000-7000-8000-00000000abcd';

test.each([
  [`knurl://workout/${ID}`, 'WorkoutDetail', { workoutId: ID }],
  [`knurl://post/${ID}`, 'PostDetail', { postId: ID }],
  [`knurl://profile/${ID}`, 'UserProfile', { userId: ID }],
  [`knurl:///post/${ID}/?source=chat#top`, 'PostDetail', { postId: ID }],
  [`KNURL://POST/${ID.toUpperCase()}`, 'PostDetail', { postId: ID }],
  ['knurl://join/K7QM3XPD', 'JoinTrainer', { code: 'K7QM3XPD' }],
])('%s opens %s', (url, name, params) => {
  expect(parseLinkUrl(url)).toEqual({ name, params });
});

test.each([
  'knurl://workout',
  'knurl://workout/0198c0de-0000',
  'knurl://post/%E0%A4%A',
  `knurl://post/${ID}/likes`,
  `knurl://session/${ID}`,
  'knurl://join/K7QM',
])('%s is an invalid link', (url) => {
  expect(parseLinkUrl(url)?.name).toBe('InvalidLink');
});

test.each([
  'knurl://',
  'knurl://sign-in?code=abc&state=xyz',
  'exp+knurl://expo-development-client/?url=x',
])('%s is ignored', (url) => {
  expect(parseLinkUrl(url)).toBeNull();
});
