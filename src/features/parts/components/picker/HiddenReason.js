import { StyleSheet, View } from 'react-native';

import { ChangeBadges } from '../../../../components/compatibility/ChangeBadges';
import { Card } from '../../../../components/ui/Card';
import { Text } from '../../../../components/ui/Text';
import { spacing } from '../../../../infrastructure/theme';

/** The best match that the picker hides, with the problem that it would cause. */
export function HiddenReason({ part, assessment }) {
  if (assessment.fit !== 'problem') {
    return null;
  }
  return (
    <Card isPadded accessible style={styles.card}>
      <Text variant="name">{part.name}</Text>
      <View style={styles.badges}>
        <ChangeBadges assessment={assessment} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
