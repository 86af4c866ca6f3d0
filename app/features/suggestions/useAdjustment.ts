import { useRef } from 'react';
import { useApiMutation } from '@features/api/hooks';

/** Saves a card's adjustments in the order they were made. */
export function useAdjustment(cardId: string) {
  const { mutateAsync, error, reset } = useApiMutation('PATCH /suggestions/:id', { silent: true });
  const lastSave = useRef(Promise.resolve(true));

  return {
    error,
    save(value: unknown) {
      lastSave.current = lastSave.current
        .then(() => mutateAsync({ params: { id: cardId }, body: { value } }))
        .then(
          () => true,
          () => false,
        );
    },
    /** Waits for the last adjustment, and tells whether it was accepted. */
    isSaved: () => lastSave.current,
    discard() {
      lastSave.current = Promise.resolve(true);
      reset();
    },
  };
}
