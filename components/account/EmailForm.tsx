import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { DuskSurface } from '@/components/ui/DuskSurface';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { DUSK_COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useApiErrorMessage, useRequestCode } from '@/hooks/account-store';
import { useIsOnline } from '@/hooks/network-store';
import { useTranslation } from '@/hooks/preferences-provider';
import { emailFormSchema } from '@/services/account/account-input';

interface EmailFormProps {
  defaultEmail: string;
  /** Receives the normalized address. */
  onCodeSent: (email: string) => void;
}

export function EmailForm({ defaultEmail, onCodeSent }: EmailFormProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const codeRequest = useRequestCode('signIn');
  const getErrorMessage = useApiErrorMessage();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(emailFormSchema),
    defaultValues: { email: defaultEmail },
  });
  const { field, fieldState } = useController({ control, name: 'email' });

  const submitEmail = handleSubmit(({ email }) => {
    if (!codeRequest.isPending) codeRequest.mutate(email, { onSuccess: () => onCodeSent(email) });
  });
  const requestError = codeRequest.error ? getErrorMessage(codeRequest.error) : undefined;

  return (
    <>
      <DuskSurface style={styles.hero}>
        <View style={styles.line}>
          <Icon name="key" size={24} tint={DUSK_COLORS.amber} />
          <Text variant="pageTitle" role="heading" style={[styles.flexible, styles.heroText]}>
            {t('account.signIn.heading')}
          </Text>
        </View>
        <Text style={styles.heroText}>{t('account.signIn.body')}</Text>
      </DuskSurface>
      {!isOnline && (
        <Banner
          tone="warning"
          icon="wifi-off"
          title={t('account.signIn.offline')}
          description={t('account.signIn.offlineBody')}
        />
      )}
      <TextField
        label={t('account.signIn.email')}
        hint={t('account.signIn.emailHint')}
        error={fieldState.invalid ? t('account.signIn.emailInvalid') : requestError}
        value={field.value}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onChangeText={(text) => {
          field.onChange(text);
          if (codeRequest.isError) codeRequest.reset();
        }}
        onBlur={field.onBlur}
        onSubmitEditing={() => submitEmail()}
      />
      <Button label={t('account.signIn.sendCode')} isBusy={codeRequest.isPending} onPress={() => submitEmail()} />
      <View style={[styles.line, styles.privacy]}>
        <Icon name="lock" size={18} />
        <Text variant="secondary" style={styles.flexible}>
          {t('account.signIn.privacy')}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  hero: { gap: SPACING.sm, marginBottom: SPACING.sm, padding: SPACING.headerGutter },
  heroText: { color: DUSK_COLORS.onDusk },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  flexible: { flex: 1 },
  privacy: { padding: SPACING.sm },
});
