import type { PostContent } from '../../api/generated';

export function getPostTitle(content: PostContent): string {
  switch (content.type) {
    case 'workout':
    case 'session':
      return content.title;
    case 'graph':
      return `${content.exerciseName} progress`;
    case 'timeline':
      return 'Check-in';
  }
}
