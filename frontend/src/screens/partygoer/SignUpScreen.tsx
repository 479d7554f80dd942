import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AvatarField } from '../../components/account/AvatarField';
import { GenderField } from '../../components/account/GenderField';
import { avatarKeyFor, signUpForm } from '../../components/account/profile-form';
import { TermsField } from '../../components/account/TermsField';
import { Button } from '../../components/ui/Button';
import { DateField } from '../../components/ui/DateField';
import { Field } from '../../components/ui/Field';
import { ErrorText } from '../../components/ui/FieldFrame';
import { Footer } from '../../components/ui/Footer';
import { Header } from '../../components/ui/Header';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useForm } from '../../components/ui/use-form';
import { useSaveProfile } from '../../queries/me';
import { signOut } from '../../services/session/session';
import { colors } from '../../theme/colors';

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation();
  const save = useSaveProfile();
  const form = useForm({
    initialValues: {
      displayName: '',
      birthDate: '',
      gender: null,
      avatarUri: undefined,
      acceptsTerms: false,
    },
    schema: signUpForm,
    onSubmit: async ({ avatarUri, ...profile }) =>
      save.mutateAsync({ ...profile, avatarKey: await avatarKeyFor(avatarUri) }),
  });
  const { values, errorOf, setFieldValue } = form;

  return (
    <Screen
      scroll
      header={
        <Header
          large
          title={t('account.form.title')}
          actions={
            <IconButton
              icon="log-out-outline"
              label={t('account.signOut.action')}
              onPress={signOut}
            />
          }
        />
      }
      footer={
        <Footer>
          {/* Here, because on a small phone the terms lie below the fold. */}
          <ErrorText message={errorOf('acceptsTerms') ?? form.submitError} />
          <Button
            title={t('account.form.continue')}
            loading={form.isSubmitting}
            onPress={form.submit}
          />
        </Footer>
      }
    >
      <Text color={colors.textSoft}>{t('account.form.subtitle')}</Text>
      <AvatarField
        displayName={values.displayName}
        value={values.avatarUri}
        onChange={(choice) => setFieldValue('avatarUri', choice)}
      />
      <Field
        {...form.field('displayName')}
        label={t('account.form.displayName')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <DateField
        mode="date"
        label={t('account.form.birthDate')}
        hint={t('account.form.birthDateHint')}
        startAt="2000-01-01"
        value={values.birthDate}
        error={errorOf('birthDate')}
        onChange={(date) => setFieldValue('birthDate', date)}
      />
      <GenderField
        value={values.gender}
        error={errorOf('gender')}
        onChange={(gender) => setFieldValue('gender', gender)}
      />
      <TermsField
        value={values.acceptsTerms}
        onChange={(accepts) => setFieldValue('acceptsTerms', accepts)}
      />
    </Screen>
  );
}
