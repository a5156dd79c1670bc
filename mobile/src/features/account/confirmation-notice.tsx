import { resendVerification } from '@aste/domain/api/auth';
import MailIcon from 'lucide-react-native/icons/mail';
import { useTransition, type ReactNode } from 'react';
import { View } from 'react-native';
import { callApi } from '../../api/call-api.ts';
import { useTexts } from '../../i18n/texts.ts';
import { useIsOnline } from '../../offline/use-is-online.ts';
import { useAccount } from '../../session/use-account.ts';
import { useAppDispatch } from '../../store/thunk.ts';
import { Button } from '../../ui/button.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles, RADIUS, SPACE } from '../../ui/theme.ts';
import { useErrorToast, useToast } from '../../ui/toast.tsx';
import { accountTexts } from './texts.ts';

/** Says that alerts wait for a confirmed address. It renders nothing once the address is confirmed, or offline. */
export function ConfirmationNotice(): ReactNode {
  const { t } = useTexts(accountTexts);
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const showError = useErrorToast();
  const account = useAccount();
  const isOnline = useIsOnline();
  const [isSending, startSending] = useTransition();
  if (!account || account.email_verified_at || !isOnline) return null;

  async function resendLink() {
    const { error } = await dispatch(callApi(resendVerification, {}));
    if (error) showError(error);
    else showToast(t('resent'));
  }

  return (
    <View style={styles.notice}>
      <Icon source={MailIcon} color="brand" />
      <View style={styles.body}>
        <Text variant="label" weight="semibold">
          {t('confirmTitle')}
        </Text>
        <Text variant="label" weight="regular">
          {t('confirmHint', { email: account.email })}
        </Text>
        <Button
          label={t('resend')}
          variant="text"
          disabled={isSending}
          onPress={() => startSending(resendLink)}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.brandTint,
  },
  body: { flex: 1 },
  button: { alignSelf: 'flex-start', marginTop: -SPACE.sm, marginBottom: -SPACE.md },
}));
