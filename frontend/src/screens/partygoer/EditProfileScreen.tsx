import type { Me } from '@nightlife/contract/schemas/account';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AvatarField } from '../../components/account/AvatarField';
import { GenderField } from '../../components/account/GenderField';
import { avatarKeyFor, changesFrom, editProfileForm } from '../../components/account/profile-form';
import { Button } from '../../components/ui/Button';
import { Field } from '../../components/ui/Field';
import { ErrorText, FieldFrame } from '../../components/ui/FieldFrame';
import { Footer } from '../../components/ui/Footer';
import { Header } from '../../components/ui/Header';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useDiscardGuard } from '../../components/ui/use-discard-guard';
import { useForm } from '../../components/ui/use-form';
import { useMe, useSaveProfile } from '../../queries/me';
import { showToast } from '../../store/slices/overlays';

export function EditProfileScreen(): ReactElement {
  return <QueryState query={useMe()}>{(me) => <ProfileEditor me={me} />}</QueryState>;
}

/** A birth date is a day on the calendar, so it is read and written in one fixed zone. */
function formatBirthDate(birthDate: string): string {
  return new Date(birthDate).toLocaleDateString(undefined, { dateStyle: 'long', timeZone: 'UTC' });
}

function ProfileEditor({ me }: { me: Me }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const save = useSaveProfile();
  const [opened] = useState({
    displayName: me.displayName ?? '',
    username: me.username,
    gender: me.gender,
  });
  const form = useForm({
    initialValues: { ...opened, avatarUri: undefined },
    schema: editProfileForm,
    async onSubmit({ avatarUri, ...profile }) {
      await save.mutateAsync({
        ...changesFrom(opened, profile),
        avatarKey: await avatarKeyFor(avatarUri),
      });
      showToast({ message: t('account.form.saved'), tone: 'success' });
      markSaved();
      navigation.goBack();
    },
  });
  const markSaved = useDiscardGuard(form.dirty);
  const { values, errorOf, setFieldValue } = form;

  return (
    <Screen
      scroll
      header={<Header title={t('account.form.editTitle')} />}
      footer={
        <Footer>
          <ErrorText message={form.submitError} />
          <Button title={t('common.save')} loading={form.isSubmitting} onPress={form.submit} />
        </Footer>
      }
    >
      <AvatarField
        displayName={values.displayName}
        savedKey={me.avatarKey}
        value={values.avatarUri}
        onChange={(choice) => setFieldValue('avatarUri', choice)}
      />
      <Field
        {...form.field('displayName')}
        label={t('account.form.displayName')}
        autoCapitalize="words"
      />
      <Field
        {...form.field('username')}
        label={t('account.form.username')}
        hint={t('account.form.usernameHint')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <GenderField
        value={values.gender}
        error={errorOf('gender')}
        onChange={(gender) => setFieldValue('gender', gender)}
      />
      {me.birthDate && (
        <FieldFrame label={t('account.form.birthDate')} hint={t('account.form.subtitle')}>
          <Text variant="input">{formatBirthDate(me.birthDate)}</Text>
        </FieldFrame>
      )}
    </Screen>
  );
}
