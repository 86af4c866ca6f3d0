import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionList } from '@components/ActionList';
import { useAppNavigation } from '@features/routing/routes';

interface Props {
  unsaved: boolean;
  uploading: boolean;
  onSave: () => void;
  onDiscard: () => void;
}

/** Asks before Back leaves edits that are not a version yet, or cuts off an upload. */
export function LeaveGuard({ unsaved, uploading, onSave, onDiscard }: Props) {
  const { t } = useTranslation('editor');
  const navigation = useAppNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(unsaved || uploading, ({ data }) => setLeaving(data.action));

  const leaveAfter = (first?: () => void) => () => {
    first?.();
    if (leaving) navigation.dispatch(leaving);
  };
  return (
    <ActionList
      visible={!!leaving}
      title={t(unsaved ? 'leave.title' : 'leave.uploadTitle')}
      message={uploading ? t('leave.uploading') : undefined}
      onClose={() => setLeaving(undefined)}
      actions={[
        unsaved && {
          icon: 'checkmark-circle-outline',
          label: t('leave.save'),
          hint: t('leave.saveHint'),
          onPress: leaveAfter(onSave),
        },
        unsaved && {
          icon: 'time-outline',
          label: t('leave.keep'),
          hint: t('leave.keepHint'),
          onPress: leaveAfter(),
        },
        unsaved && {
          icon: 'trash-outline',
          destructive: true,
          label: t('leave.discard'),
          onPress: leaveAfter(onDiscard),
        },
        !unsaved && { icon: 'exit-outline', label: t('leave.anyway'), onPress: leaveAfter() },
      ]}
    />
  );
}
