import { useTranslation } from 'react-i18next';
import { Text } from '@components/Text';
import { themedStyles } from '@design/theme';
import { space } from '@design/tokens';

/** Keeps an editor from judging color by a picture that lacks some of it. */
export function ColorPending() {
  const { t } = useTranslation('player');
  const styles = useStyles();
  return (
    <Text role="status" variant="caption" color="onStage" center style={styles.note}>
      {t('colorPending')}
    </Text>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  note: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    padding: space.xs,
    backgroundColor: colors.stage,
  },
}));
