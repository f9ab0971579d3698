import type { IconName } from './Icon';

/** An action that the receiving component renders as a button. */
export interface LabeledAction {
  label: string;
  onPress: () => void;
  icon?: IconName;
}
