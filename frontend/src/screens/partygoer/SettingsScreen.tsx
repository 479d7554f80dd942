import type { NotificationSettings } from '@nightlife/contract/schemas/account';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { askToDeleteAccount, askToSignOut } from '../../components/account/leaving';
import { useLegalLinks } from '../../components/account/LegalLinks';
import { tryNotification } from '../../components/notifications/try-notification';
import { Header } from '../../components/ui/Header';
import { Icon } from '../../components/ui/Icon';
import { Panel } from '../../components/ui/Panel';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { SectionBreak } from '../../components/ui/SectionBreak';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { countUnusedOrders, useSaveNotifications } from '../../queries/account';
import { useMe } from '../../queries/me';
import type { ScreenProps } from '../../routes';
import { askToNotify } from '../../services/push/alerts';
import { showError } from '../../store/slices/overlays';
import { colors } from '../../theme/colors';

const SWITCHES = ['directMessages', 'friends', 'partyUpdates', 'venueAlerts'] as const;

function Group({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View>
      <SectionBreak label={title} />
      <Panel flush>{children}</Panel>
    </View>
  );
}

function NotificationSwitch({
  name,
  saved,
}: {
  name: keyof NotificationSettings;
  saved: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const save = useSaveNotifications();
  return (
    <SwitchRow
      title={t(`settings.switches.${name}.title`)}
      subtitle={t(`settings.switches.${name}.subtitle`)}
      value={save.isPending ? !!save.variables[name] : saved}
      onChange={(value) => {
        if (value) askToNotify().catch(showError);
        save.mutate({ [name]: value });
      }}
    />
  );
}

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const me = useMe().data;
  const links = useLegalLinks();
  const deleteAccount = async (): Promise<void> =>
    askToDeleteAccount(await countUnusedOrders().catch(() => undefined));

  return (
    <Screen scroll header={<Header title={t('settings.title')} />}>
      <Group title={t('settings.notifications')}>
        {me &&
          SWITCHES.map((name) => (
            <NotificationSwitch key={name} name={name} saved={me.notifications[name]} />
          ))}
        <Row
          icon="notifications-outline"
          title={t('notifications.test.send')}
          trailing={null}
          onPress={() => tryNotification().catch(showError)}
        />
      </Group>
      <Group title={t('settings.privacyAndHelp')}>
        <Row
          icon="lock-closed-outline"
          title={t('settings.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <Row
          icon="ban-outline"
          title={t('settings.blocked.title')}
          onPress={() => navigation.navigate('BlockedPeople')}
        />
        {links.map(({ title, icon, open }) => (
          <Row
            key={title}
            role="link"
            icon={icon}
            title={title}
            trailing={<Icon name="open-outline" size={16} color={colors.textMuted} />}
            onPress={open}
          />
        ))}
      </Group>
      <Group title={t('settings.account')}>
        <Row
          icon="log-out-outline"
          title={t('account.signOut.action')}
          subtitle={me?.email ?? undefined}
          trailing={null}
          onPress={askToSignOut}
        />
        <Row
          icon="trash-outline"
          color={colors.error}
          title={t('account.delete.action')}
          trailing={null}
          onPress={deleteAccount}
        />
      </Group>
    </Screen>
  );
}
