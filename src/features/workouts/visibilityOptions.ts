import type { Visibility } from '../../api/generated';
import type { IconName } from '../../components/Icon';

interface VisibilityOption {
  value: Visibility;
  label: string;
  icon: IconName;
  explanation: string;
}

export const VISIBILITY_OPTIONS: Record<Visibility, VisibilityOption> = {
  private: {
    value: 'private',
    label: 'Private',
    icon: 'lock-closed',
    explanation: 'Only you can see this workout.',
  },
  followers: {
    value: 'followers',
    label: 'Followers',
    icon: 'people',
    explanation: 'Your followers and your trainer can see this workout.',
  },
  public: {
    value: 'public',
    label: 'Public',
    icon: 'earth',
    explanation: 'Anyone can find and save this workout, with its weights and notes.',
  },
};

export const LOCKED_VISIBILITY_EXPLANATION =
  'The original wasn’t public, so your copy can’t be shared or duplicated.';
