import { useState } from 'react';
import { ActionButton } from '@components/common';
import { AskFirst } from '@components/overlays';
import { useTask } from '@hooks/useTask';
import { unsentChanges, useJobsStore } from '@stores/jobs';
import { phone } from '@stores/phone';
import { useSessionStore } from '@stores/session';
import { counted } from '@utils/counted';

const SignOutButton = ({ kind = 'danger' }) => {
  const unsent = useJobsStore(({ changes }) => unsentChanges(changes).length);
  const { online, session } = useSessionStore();
  const [isAsking, setAsking] = useState(false);
  const [signOut, isBusy] = useTask(phone.signOut);
  const warning =
    unsent > 0
      ? `${counted(unsent, 'change')} not sent yet. Unsent work stays on this phone, and sends only when ${session?.email} signs in here again.`
      : 'You cannot sign in again, or see your jobs, until you have signal.';

  return (
    <>
      <ActionButton
        kind={kind}
        icon="logout"
        label="Sign out"
        busy={isBusy}
        onPress={unsent > 0 || !online ? () => setAsking(true) : signOut}
      />
      {isAsking && (
        <AskFirst
          title="Sign out now?"
          text={warning}
          confirmLabel="Sign out anyway"
          onConfirm={phone.signOut}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
};

export default SignOutButton;
