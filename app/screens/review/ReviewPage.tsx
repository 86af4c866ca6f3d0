import { Screen } from '@components/Screen';

/** `server` and `onBack` are given only inside the phone app. */
export default function ReviewPage({ onBack }: { token: string; server?: string; onBack?: () => void }) {
  return (
    <Screen title="Review" onBack={onBack}>
      {null}
    </Screen>
  );
}
