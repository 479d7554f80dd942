import type { Person } from '@nightlife/contract/schemas/person';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { acceptRequest } from '../../queries/chat-membership';
import { showError } from '../../store/slices/overlays';
import { colors } from '../../theme/colors';
import { space } from '../../theme/layout';
import { useBlockAndReport } from '../people/use-block-and-report';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

interface RequestChoicesProps {
  conversationId: string;
  from: Person;
}

export function RequestChoices({ conversationId, from }: RequestChoicesProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const safety = useBlockAndReport(() => navigation.goBack());
  return (
    <View style={styles.request}>
      <Text variant="label" color={colors.orange} center maxFontSizeMultiplier={1.3}>
        {t('chat.request.title')}
      </Text>
      <Text color={colors.textSoft} center maxFontSizeMultiplier={1.3}>
        {t('chat.request.message', { name: from.displayName })}
      </Text>
      <View style={styles.choices}>
        <Button
          compact
          kind="danger"
          title={t('profile.block.action')}
          onPress={() => safety.block(from)}
          style={styles.choice}
        />
        <Button
          compact
          kind="secondary"
          title={t('chat.actions.report')}
          onPress={() => safety.report(from)}
          style={styles.choice}
        />
        <Button
          compact
          title={t('chat.request.accept')}
          onPress={() => acceptRequest(conversationId).catch(showError)}
          style={styles.choice}
        />
      </View>
      {safety.sheet}
    </View>
  );
}

const styles = StyleSheet.create({
  request: { gap: space.xs, paddingTop: space.xs, paddingBottom: space.md },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, paddingTop: space.sm },
  choice: { flexGrow: 1 },
});
