import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { Card } from '../../../../components/Card';
import { Icon, type IconName } from '../../../../components/Icon';
import { sizes, spacing, type Tone } from '../../../../theme';

interface AccessSection {
  title: string;
  icon: IconName;
  tone: Tone;
  lines: string[];
}

/** Must agree with `server/migrations/0007_access_rules.sql`. */
const ACCESS_SECTIONS: AccessSection[] = [
  {
    title: 'Your trainer can',
    icon: 'checkmark-circle',
    tone: 'gain',
    lines: [
      'See all your sessions, past and future, with every set and note',
      'See your graphs, records and body weight',
      'See what you share with followers',
      'Assign workouts, edit or withdraw those, and give feedback on your sessions',
    ],
  },
  {
    title: 'Your trainer can’t',
    icon: 'lock-closed',
    tone: 'secondary',
    lines: [
      'See your body photos or their notes, unless you post them',
      'See your own private workouts',
      'Change your sessions or your own workouts, or share anything for you',
    ],
  },
];

export function TrainerAccessList(): ReactElement {
  return (
    <View style={styles.group}>
      {ACCESS_SECTIONS.map(({ title, icon, tone, lines }) => (
        <Card key={title} style={styles.group}>
          <AppText role="heading" variant="bodyStrong">
            {title}
          </AppText>
          {lines.map((line) => (
            <View key={line} style={styles.line}>
              <Icon name={icon} tone={tone} size={sizes.iconSmall} />
              <AppText variant="label" style={styles.text}>
                {line}
              </AppText>
            </View>
          ))}
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
  line: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
