import { useRef } from 'react';
import { Platform, View } from 'react-native';
import { Dialog } from './Dialog';
import type { IconName } from './Icon';
import { Row } from './Row';

interface Action {
  label: string;
  hint?: string;
  icon?: IconName;
  destructive?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

interface Props {
  visible: boolean;
  title: string;
  message?: string;
  actions: (Action | false | undefined)[];
  onClose: () => void;
}

/** Closes itself, then runs the chosen action. Keep it mounted and switch `visible`. */
export function ActionList({ actions, ...dialog }: Props) {
  const afterDismissal = useRef<() => void>(undefined);

  function choose({ onPress }: Action) {
    dialog.onClose();
    // Until this dialog has gone, iOS refuses another and a browser keeps the focus in it. Android reports no dismissal.
    if (Platform.OS === 'android') onPress();
    else afterDismissal.current = onPress;
  }

  return (
    <Dialog
      {...dialog}
      onDismiss={() => {
        afterDismissal.current?.();
        afterDismissal.current = undefined;
      }}
      cancellable
    >
      <View>
        {actions.map(
          (action) =>
            action && (
              <Row
                key={action.label}
                flush
                title={action.label}
                subtitle={action.hint}
                icon={action.icon}
                destructive={action.destructive}
                disabled={action.disabled}
                onPress={() => choose(action)}
              />
            ),
        )}
      </View>
    </Dialog>
  );
}
