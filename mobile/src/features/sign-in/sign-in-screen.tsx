import { useIsFocused, useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useTexts } from '../../i18n/texts.ts';
import { useGoBack } from '../../navigation/use-go-back.ts';
import { selectExpiredEmail, selectIntent, sessionSlice } from '../../session/session-slice.ts';
import { useAccount } from '../../session/use-account.ts';
import { layoutStyles } from '../../ui/layout.ts';
import { ModalScreen } from '../../ui/modal-screen.tsx';
import { SegmentedControl } from '../../ui/segmented-control.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACE } from '../../ui/theme.ts';
import { CredentialsForm } from './credentials-form.tsx';
import { ForgotPasswordForm } from './forgot-password-form.tsx';
import { signInTexts } from './texts.ts';

const MODES = ['signIn', 'register'] as const;

/** Closes once the user is signed in, here or in another tab. The pending intent then runs. */
export function SignInScreen(): ReactNode {
  const { t } = useTexts(signInTexts);
  const dispatch = useDispatch();
  const router = useRouter();
  const goBack = useGoBack();
  const params = useLocalSearchParams<{ mode?: string }>();
  const intent = useSelector(selectIntent);
  const expiredEmail = useSelector(selectExpiredEmail);
  const [reason] = useState(expiredEmail ? ('expired' as const) : (intent?.type ?? ('general' as const)));
  const [email, setEmail] = useState(expiredEmail ?? '');
  const [mode, setMode] = useState<(typeof MODES)[number]>('signIn');
  const [hasForgotten, setHasForgotten] = useState(params.mode === 'forgot');

  const isFocused = useIsFocused();
  const isDone = useAccount() !== null && isFocused && !hasForgotten;
  const closeScreen = useEffectEvent(() => {
    if (intent?.type !== 'saveSearch') return goBack();
    dispatch(sessionSlice.actions.setIntent(null));
    // One navigation: a browser goes back asynchronously, and could undo a push that follows.
    router.replace('/save-search');
  });
  useEffect(() => {
    if (isDone) closeScreen();
  }, [isDone]);
  useEffect(() => () => void dispatch(sessionSlice.actions.closeSignIn()), [dispatch]);

  const hintKey = reason === 'contact' || reason === 'expired' ? (`${reason}Hint` as const) : 'benefits';
  return (
    <ModalScreen title={t('title')} onClose={goBack}>
      <ScrollView contentContainerStyle={layoutStyles.form} keyboardShouldPersistTaps="handled">
        <View style={styles.introduction}>
          <Text role="heading" aria-level={2} variant="title">
            {t(hasForgotten ? 'forgotPassword' : reason)}
          </Text>
          <Text color="muted">{t(hasForgotten ? 'resetHint' : hintKey)}</Text>
        </View>
        {hasForgotten ? (
          <ForgotPasswordForm email={email} onBack={() => setHasForgotten(false)} />
        ) : (
          <>
            <SegmentedControl
              label={t('title')}
              options={MODES.map((value) => ({ value, label: t(value) }))}
              value={mode}
              onChange={setMode}
            />
            <CredentialsForm
              email={email}
              isRegistration={mode === 'register'}
              onForgotPassword={(typedEmail) => {
                setEmail(typedEmail);
                setHasForgotten(true);
              }}
            />
          </>
        )}
      </ScrollView>
    </ModalScreen>
  );
}

const styles = StyleSheet.create({ introduction: { gap: SPACE.xs, paddingVertical: SPACE.xs } });
