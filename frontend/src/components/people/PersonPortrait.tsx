import type { Person } from '@nightlife/contract/schemas/person';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { handleOf } from '../../services/format';
import { colors } from '../../theme/colors';
import { space } from '../../theme/layout';
import { Avatar } from '../ui/Avatar';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';

/** Both ends of a person's link: the one who shows it, and the one who opens it. */
export function PersonPortrait({
  person,
  children,
}: {
  person: Person;
  children: ReactNode;
}): ReactElement {
  return (
    <Panel style={styles.card}>
      <Avatar user={person} size={88} ring={colors.pink} />
      <View style={styles.names}>
        <Text role="heading" aria-level={2} variant="heading" center>
          {person.displayName}
        </Text>
        <Text color={colors.textMuted} center>
          {handleOf(person)}
        </Text>
      </View>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: space.xl },
  names: { alignSelf: 'stretch' },
});
