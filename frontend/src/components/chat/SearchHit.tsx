import type { Message } from '@nightlife/contract/schemas/chat';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, Text as Span, View } from 'react-native';
import { excerptOf } from '../../services/chat/excerpt';
import { nameOf } from '../../services/format';
import { colors } from '../../theme/colors';
import { GUTTER, space } from '../../theme/layout';
import { Avatar } from '../ui/Avatar';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useNow } from '../ui/use-now';
import { formatActivity } from './chat-text';

interface SearchHitProps {
  message: Message;
  q: string;
  isOpening: boolean;
  onPress: () => void;
}

export function SearchHit({ message, q, isOpening, onPress }: SearchHitProps): ReactElement {
  const { sender, senderRole, body, createdAt } = message;
  return (
    <Touchable onPress={onPress} aria-busy={isOpening} style={styles.row}>
      <Avatar user={sender} size={36} ring={senderRole ? colors.gold : undefined} />
      <View style={styles.fill}>
        <View style={styles.line}>
          <Text
            variant="strong"
            color={senderRole ? colors.gold : colors.text}
            numberOfLines={1}
            style={styles.fill}
          >
            {nameOf(sender)}
          </Text>
          <Text variant="meta" color={colors.textMuted} maxFontSizeMultiplier={1.3}>
            {formatActivity(createdAt, useNow())}
          </Text>
        </View>
        <Text color={colors.textSoft} numberOfLines={2}>
          {excerptOf(body ?? '', q).map(({ text, isMatch }, index) => (
            <Span key={index} style={isMatch && styles.match}>
              {text}
            </Span>
          ))}
        </Text>
      </View>
      {isOpening && <ActivityIndicator aria-hidden color={colors.pink} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md, paddingHorizontal: GUTTER, paddingVertical: 10 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
  match: { color: colors.text, fontWeight: '800' },
});
