import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { useServerInfo } from '../../queries/server-info';
import { showError } from '../../store/slices/overlays';
import { colors } from '../../theme/colors';
import { space } from '../../theme/layout';
import type { IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface LegalLink {
  title: string;
  icon: IconName;
  open: () => void;
}

/** The operator's pages and address, leaving out any that the server does not name. */
export function useLegalLinks(): LegalLink[] {
  const { t } = useTranslation();
  const info = useServerInfo();
  const links = [
    { title: t('account.legal.terms'), icon: 'document-text-outline', url: info?.termsUrl },
    { title: t('account.legal.privacy'), icon: 'lock-closed-outline', url: info?.privacyUrl },
    {
      title: t('account.legal.contact'),
      icon: 'mail-outline',
      url: info?.contactEmail && `mailto:${info.contactEmail}`,
    },
  ] as const;
  return links.flatMap(({ url, ...link }) =>
    url ? { ...link, open: () => void Linking.openURL(url).catch(showError) } : [],
  );
}

export function LegalLinks(): ReactElement {
  const links = useLegalLinks();
  return (
    <View style={styles.links}>
      {links.map(({ title, open }) => (
        <Touchable key={title} role="link" onPress={open} style={styles.link}>
          <Text variant="meta" color={colors.textSoft} style={styles.title}>
            {title}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { justifyContent: 'center', paddingHorizontal: space.md },
  title: { textDecorationLine: 'underline' },
});
