import { REACTIONS } from '@nightlife/contract/rules/chat';
import type { Message } from '@nightlife/contract/schemas/chat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { toggleReaction } from '../../queries/message-reactions';
import { ownReaction } from '../../services/chat/reactions';
import { showError } from '../../store/slices/overlays';
import { alpha, colors } from '../../theme/colors';
import { radius, space } from '../../theme/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface ReactionsProps {
  message: Message;
  canReact: boolean;
  style: StyleProp<ViewStyle>;
}

/** The counts under a message. A tap joins one, or takes the viewer's own back. */
export function Reactions({ message, canReact, style }: ReactionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.counts, style]}>
      {message.reactions.map(({ emoji, count, mine }) => (
        <Touchable
          key={emoji}
          role="checkbox"
          aria-checked={mine}
          label={t('chat.reactions.count', { emoji, count })}
          haptic="light"
          disabled={!canReact}
          onPress={() => toggleReaction(message, emoji).catch(showError)}
          style={styles.target}
        >
          <View style={[styles.pill, mine && styles.chosen]}>
            <Text maxFontSizeMultiplier={1.4}>{emoji}</Text>
            <Text variant="meta" color={mine ? colors.text : colors.textSoft}>
              {count}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

interface ReactionPickerProps {
  message: Message;
  onChosen: () => void;
}

export function ReactionPicker({ message, onChosen }: ReactionPickerProps): ReactElement {
  const { t } = useTranslation();
  const own = ownReaction(message);
  return (
    <View style={styles.picker}>
      {REACTIONS.map((emoji) => (
        <Touchable
          key={emoji}
          label={t(emoji === own ? 'chat.reactions.remove' : 'chat.reactions.add', { emoji })}
          haptic="light"
          onPress={() => {
            onChosen();
            toggleReaction(message, emoji).catch(showError);
          }}
          style={[styles.choice, emoji === own && styles.chosen]}
        >
          <Text variant="figure" maxFontSizeMultiplier={1}>
            {emoji}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const surface = {
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radius.round,
  borderWidth: 1,
  borderColor: colors.hairline,
  backgroundColor: colors.quiet,
} as const;

const styles = StyleSheet.create({
  // The targets are taller than their pills, and the next row's own padding is room enough.
  counts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs, marginVertical: -5 },
  target: { justifyContent: 'center', borderRadius: radius.round },
  pill: {
    ...surface,
    flexDirection: 'row',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
  },
  picker: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  choice: { ...surface, width: 48, height: 48 },
  chosen: { borderColor: colors.pink, backgroundColor: alpha(colors.pink, 0.2) },
});
