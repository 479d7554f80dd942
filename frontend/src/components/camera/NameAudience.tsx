import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePosting } from '../../queries/posting';
import { colors, tint } from '../../theme/colors';
import { radius, space } from '../../theme/layout';
import { Touchable } from '../ui/Touchable';
import { FooterText } from './FooterText';

const AUDIENCES = ['everyone', 'friends'] as const;

/** Says who will see the author's name, and switches it for this post and the next. */
export function NameAudience(): ReactElement {
  const { t } = useTranslation();
  const chosen = usePosting(({ named }) => (named ? 'everyone' : 'friends'));
  return (
    <View role="radiogroup" aria-label={t('camera.name.label')} style={styles.row}>
      <FooterText style={styles.label}>{t('camera.name.label')}</FooterText>
      {AUDIENCES.map((audience) => (
        <Touchable
          key={audience}
          role="radio"
          aria-checked={audience === chosen}
          haptic="light"
          onPress={() => usePosting.setState({ named: audience === 'everyone' })}
          style={styles.target}
        >
          <View style={[styles.pill, audience === chosen && tint(colors.cyan)]}>
            <FooterText color={audience === chosen ? colors.cyan : colors.textSoft}>
              {t(`camera.name.${audience}`)}
            </FooterText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  label: { flex: 1 },
  target: { justifyContent: 'center', borderRadius: radius.sheet },
  pill: {
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
});
