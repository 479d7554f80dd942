import type { MessageView } from '@nightlife/contract/rules/chat';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { space } from '../../theme/layout';
import { ChipRow, FilterChip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';

const VIEWS = [undefined, 'hosts', 'friends', 'me'] as const;

interface ChatViewsProps {
  shown: MessageView | undefined;
  onShow: (view: MessageView | undefined) => void;
  onSearch: () => void;
}

export const ChatViews = memo(function ChatViews({
  shown,
  onShow,
  onSearch,
}: ChatViewsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <ChipRow label={t('chat.views.label')} style={styles.chips}>
          {VIEWS.map((view) => (
            <FilterChip
              key={view ?? 'all'}
              label={t(`chat.views.name.${view ?? 'all'}`)}
              selected={view === shown}
              onPress={() => view !== shown && onShow(view)}
            />
          ))}
        </ChipRow>
      </ScrollView>
      <IconButton kind="plain" icon="search" label={t('chat.search.open')} onPress={onSearch} />
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 2,
    paddingRight: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  chips: { flexWrap: 'nowrap', paddingLeft: space.md },
});
