import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@components/Banner';
import { Screen } from '@components/Screen';
import { Text } from '@components/Text';
import { radius, size, space } from '@design/tokens';
import { useSession } from '@features/auth/session';
import { CodeStep } from './CodeStep';
import { EmailStep, type SentCode } from './EmailStep';

export default function SignInScreen() {
  const { t } = useTranslation(['auth', 'common']);
  const expired = useSession((session) => session.expired);
  const [email, setEmail] = useState('');
  const [sent, setSent] = useState<SentCode>();

  return (
    <Screen offlineMessage={t('offline')}>
      <View style={styles.form}>
        <View style={styles.welcome}>
          <Image source={require('../../assets/favicon.png')} accessibilityLabel="" style={styles.logo} />
          <Text role="heading" variant="display" center>
            {t('common:appName')}
          </Text>
          <Text color="muted" center>
            {t('tagline')}
          </Text>
        </View>
        {expired && <Banner message={t('expired')} />}
        {sent ? (
          <CodeStep {...sent} onBack={() => setSent(undefined)} />
        ) : (
          <EmailStep email={email} onEmailChange={setEmail} onCodeSent={setSent} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { width: '100%', maxWidth: size.dialog, margin: 'auto', gap: space.lg, padding: space.sm },
  welcome: { alignItems: 'center', gap: space.xs, paddingBottom: space.xxl },
  logo: { width: 64, height: 64, marginBottom: space.sm, borderRadius: radius.dialog },
});
