import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { PersonPortrait } from '../../components/people/PersonPortrait';
import { copyLink, shareLink, usePublicLink } from '../../components/share/links';
import { Button } from '../../components/ui/Button';
import { Header } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useMe } from '../../queries/me';
import { colors } from '../../theme/colors';
import { radius, space } from '../../theme/layout';

const QR_SIZE = 200;

export function MyLinkScreen(): ReactElement {
  const { t } = useTranslation();
  const me = useMe().data;
  const link = usePublicLink(`/add/${me?.id}`);
  const name = me?.displayName ?? '';
  return (
    <Screen scroll header={<Header title={t('profile.link.title')} />}>
      {me && (
        <>
          <PersonPortrait person={{ ...me, displayName: name }}>
            <View accessible role="img" aria-label={t('profile.link.qrCode')} style={styles.code}>
              <QRCode
                value={link}
                size={QR_SIZE}
                color={colors.black}
                backgroundColor={colors.text}
              />
            </View>
            <Text color={colors.textSoft} center>
              {t('profile.link.explanation')}
            </Text>
          </PersonPortrait>
          <Button
            icon="share-outline"
            title={t('profile.link.share')}
            onPress={() => shareLink(link, t('profile.link.message', { name }))}
          />
          <Button
            kind="secondary"
            icon="link-outline"
            title={t('profile.link.copy')}
            onPress={() => copyLink(link)}
          />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { padding: space.xl, borderRadius: radius.button, backgroundColor: colors.text },
});
