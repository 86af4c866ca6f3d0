import { useEffect, useState } from 'react';
import { deviceStorage, readStored, writeStored } from '@data/deviceStorage';
import { useSession } from '@features/auth/session';
import type { PickedFile } from '@features/uploads/pickedFile';

type UnfinishedProject = Omit<PickedFile, 'read'> & { title: string };

/** Notes the file and title on the device, and gives back what an earlier visit left. */
export function useUnfinishedProject(file: PickedFile | undefined, title: string) {
  const key = `upload:unfinished:${useSession((session) => session.user?.id)}`;
  const [earlier, setEarlier] = useState<UnfinishedProject>();

  useEffect(() => void readStored<UnfinishedProject>(key).then(setEarlier), [key]);
  useEffect(() => {
    if (file) void writeStored(key, { ...file, title });
  }, [key, file, title]);

  function forget() {
    setEarlier(undefined);
    void deviceStorage.removeItem(key);
  }

  return { earlier, forget };
}
