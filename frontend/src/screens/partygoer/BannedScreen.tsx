import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { askToDeleteAccount } from '../../components/account/leaving';
import { LegalLinks } from '../../components/account/LegalLinks';
import { useBanWatch } from '../../components/account/use-ban-watch';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { signOut } from '../../services/session/session';
import { colors } from '../../theme/colors';

export function BannedScreen(): ReactElement {
  const { t } = useTranslation();
  useBanWatch();
  return (
    <Screen scroll>
      <EmptyState
        headingLevel={1}
        icon="ban-outline"
        accent={colors.error}
        title={t('account.banned.title')}
        message={t('account.banned.message')}
      />
      <Button kind="secondary" title={t('account.signOut.action')} onPress={signOut} />
      <Button
        kind="danger"
        title={t('account.delete.action')}
        onPress={() => askToDeleteAccount()}
      />
      <LegalLinks />
    </Screen>
  );
}
