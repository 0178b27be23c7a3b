import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { codeField, emailField } from '#rules/fields.js';
import { ActionButton, AppText, Callout, Card, Field } from '@components/common';
import { CardStack, ScreenFrame } from '@components/containers';
import { corners, gaps } from '@constants/theme';
import { useForm } from '@hooks/useForm';
import { useTask } from '@hooks/useTask';
import { phone } from '@stores/phone';
import { useSessionStore } from '@stores/session';
import { toastDone } from '@utils/toasts';

const LOGO = require('../../../assets/icon.png');
const emailForm = z.object({ email: emailField });
const codeForm = emailForm.extend({ code: codeField });

const SignInScreen = () => {
  const wasSignedOutByServer = useSessionStore((state) => state.wasSignedOutByServer);
  // The screen stays for a moment after sign-in, until the profile says where to go.
  const isSignedIn = useSessionStore(({ phase }) => phase === 'signedIn');
  const [sentTo, setSentTo] = useState(null);

  const sendCode = async ({ email }) => {
    await phone.requestCode(email);
    setSentTo(email);
    form.setValue('code', '');
  };
  const form = useForm({
    initial: { email: '', code: '' },
    schema: sentTo ? codeForm : emailForm,
    save: sentTo ? ({ email, code }) => phone.signIn(email, code) : sendCode,
  });
  const [resend, isResending] = useTask(async () => {
    await sendCode({ email: sentTo });
    toastDone('A new code is on its way');
  });

  const editEmail = (text) => {
    form.setValue('email', text);
    if (emailField.safeParse(text).data !== sentTo) setSentTo(null);
  };

  return (
    <ScreenFrame
      title="Cleaner Jobs"
      footer={
        <ActionButton
          label={sentTo ? 'Sign in' : 'Send code'}
          busy={form.isBusy || isSignedIn}
          onPress={form.submit}
        />
      }
    >
      <CardStack>
        <View style={styles.welcome}>
          <Image aria-hidden source={LOGO} style={styles.logo} />
          <View style={styles.words}>
            <AppText look="title">Your prices, your hours</AppText>
            <AppText muted>New or returning, all you need is your email.</AppText>
          </View>
        </View>
        {wasSignedOutByServer && (
          <Callout
            tone="amber"
            text="You were signed out. Any unsent work is safe on this phone, and sends when you sign in with the same email."
          />
        )}
        <Card>
          <Field
            label="Email"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            {...form.field('email')}
            onChangeText={editEmail}
            onSubmitEditing={form.submit}
          />
          {sentTo && (
            <>
              <Field
                autoFocus
                label="Code"
                hint={`We sent 6 digits to ${sentTo}. They last 10 minutes.`}
                inputMode="numeric"
                autoComplete="one-time-code"
                {...form.field('code')}
                onSubmitEditing={form.submit}
              />
              <ActionButton kind="plain" label="Get a new one" busy={isResending} onPress={resend} />
            </>
          )}
        </Card>
      </CardStack>
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  welcome: { flexDirection: 'row', alignItems: 'center', gap: gaps.usual, paddingVertical: gaps.tight },
  logo: { width: 64, height: 64, borderRadius: corners.card },
  words: { flex: 1 },
});

export default SignInScreen;
