import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, useWindowDimensions, View, type TextInput } from 'react-native';
import { Banner } from '@components/Banner';
import { Button } from '@components/Button';
import { Icon } from '@components/Icon';
import { Text } from '@components/Text';
import { TextField } from '@components/TextField';
import { characterCount, limits } from '@core/limits';
import type { Review } from '@core/review/link.schema';
import { formatTimecode } from '@core/timeline/timecode';
import { readStored } from '@data/deviceStorage';
import { themedStyles } from '@design/theme';
import { radius, size, space } from '@design/tokens';
import { ApiError, errorMessage } from '@features/api/ApiError';
import { rememberedNameKey } from '../hooks/useReviewLink';

interface Props {
  review: Review;
  onJoin: (name: string, passcode?: string) => Promise<void>;
}

/** What the words and the form beneath the poster need. */
const formHeight = 380;

/** The first thing that a client sees: the poster, the title and one field. */
export function NamePrompt({ review: { title, version, locked, personalFor }, onJoin }: Props) {
  const { t } = useTranslation(['review', 'common']);
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const [name, setName] = useState(personalFor ?? '');
  const [passcode, setPasscode] = useState('');
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<{ field?: string; message: string }>();
  const passcodeField = useRef<TextInput>(null);
  useEffect(() => {
    void readStored<string>(rememberedNameKey).then((remembered) =>
      setName((typed) => typed || (remembered ?? '')),
    );
  }, []);

  async function submit() {
    const max = limits.personNameLength;
    const length = characterCount(name.trim());
    if (length === 0 || length > max)
      return setProblem({
        field: 'name',
        message: length ? t('join.nameTooLong', { max }) : t('join.nameMissing'),
      });
    if (busy) return;
    setBusy(true);
    setProblem(undefined);
    await onJoin(name.trim(), locked ? passcode : undefined).catch((error: unknown) =>
      setProblem({
        field: error instanceof ApiError ? error.field : undefined,
        message: errorMessage(error),
      }),
    );
    setBusy(false);
  }

  const errorOf = (field: string) => (problem?.field === field ? problem.message : undefined);
  const posterWidth = Math.min(
    size.dialog,
    width - 2 * space.lg,
    (height - formHeight) * (version?.ratio ?? 1),
  );

  return (
    <View role="main" style={styles.prompt}>
      {version && height - formHeight > 80 && (
        <View aria-hidden style={[styles.poster, { width: posterWidth, aspectRatio: version.ratio }]}>
          <Image source={{ uri: version.posterUrl }} style={styles.fill} />
        </View>
      )}
      <View style={styles.words}>
        {locked && <Icon name="lock-closed-outline" size={40} color="muted" />}
        <Text role="heading" variant="display" center>
          {locked ? t('join.lockedTitle') : title}
        </Text>
        {version && (
          <Text
            color="muted"
            center
            tabular
          >{`${t('common:version', { number: version.number })} · ${formatTimecode(version.durationMs)}`}</Text>
        )}
        <Text color="muted" center>
          {t(locked ? 'join.lockedHint' : personalFor === null ? 'join.invitation' : 'join.approval')}
        </Text>
      </View>
      <TextField
        label={t('join.name')}
        value={name}
        error={errorOf('name')}
        onChangeText={setName}
        onSubmitEditing={locked ? () => passcodeField.current?.focus() : submit}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint={locked ? 'next' : 'go'}
      />
      {locked && (
        <TextField
          ref={passcodeField}
          label={t('join.passcode')}
          value={passcode}
          error={errorOf('passcode')}
          onChangeText={setPasscode}
          onSubmitEditing={submit}
          autoComplete="off"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
        />
      )}
      {problem && !problem.field && <Banner tone="danger" message={problem.message} />}
      <Button label={t('join.start')} busy={busy} onPress={submit} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  prompt: {
    flexGrow: 1,
    width: '100%',
    maxWidth: size.dialog,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: space.lg,
  },
  poster: {
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radius.base,
    backgroundColor: colors.stage,
  },
  fill: { flex: 1 },
  words: { alignItems: 'center', gap: space.xs },
}));
