import { TEXT_LIMITS } from '@nightlife/contract/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { TOUCH_TARGET, space } from '../../theme/layout';
import { inputBox } from './FieldFrame';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

interface SearchFieldProps {
  label: string;
  value: string;
  autoFocus?: boolean;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.box}>
      <Icon name="search" size={18} color={colors.textMuted} />
      <Input
        {...props}
        placeholder={props.label}
        maxLength={TEXT_LIMITS.search}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {props.value !== '' && (
        <IconButton
          kind="plain"
          icon="close-circle"
          color={colors.textMuted}
          label={t('common.clearSearch')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    ...inputBox,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingRight: space.xs,
  },
  input: { flex: 1, minWidth: 0, minHeight: TOUCH_TARGET },
});
