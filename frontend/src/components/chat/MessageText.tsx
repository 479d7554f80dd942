import { useMemo, type ReactElement } from 'react';
import { StyleSheet, Text as Span } from 'react-native';
import { partsOf } from '../../services/chat/message-parts';
import { colors } from '../../theme/colors';
import { Text, type TextProps } from '../ui/Text';

interface MessageTextProps extends Pick<TextProps, 'style' | 'selectable' | 'numberOfLines'> {
  body: string;
  onPressLink?: (url: URL) => void;
}

export function MessageText({ body, onPressLink, ...props }: MessageTextProps): ReactElement {
  const parts = useMemo(() => partsOf(body), [body]);
  if (parts.every(({ kind }) => kind === 'text')) return <Text {...props}>{body}</Text>;
  return (
    <Text {...props}>
      {parts.map((part, index) => (
        <Span
          key={index}
          style={styles[part.kind]}
          onPress={part.kind === 'link' ? () => onPressLink?.(part.url) : undefined}
        >
          {part.text}
        </Span>
      ))}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: {},
  mention: { color: colors.cyan, fontWeight: '700' },
  link: { color: colors.cyan, textDecorationLine: 'underline' },
});
