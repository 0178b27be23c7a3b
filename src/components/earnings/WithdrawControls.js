import { useState } from 'react';
import { ActionButton, AppText } from '@components/common';
import { useTask } from '@hooks/useTask';
import { connectBankAccount } from '@stores/earnings';
import { useProfileStore } from '@stores/profile';
import { useSessionStore } from '@stores/session';
import WithdrawPanel from './WithdrawPanel';

const WithdrawControls = ({ totals, onWithdrawn }) => {
  const online = useSessionStore((state) => state.online);
  const needsBank = useProfileStore(({ data }) => data?.payoutReady === false);
  const [isOpen, setOpen] = useState(false);
  const [connect, isConnecting] = useTask(connectBankAccount);
  return (
    <>
      {needsBank && (
        <ActionButton
          icon="account-balance"
          label="Connect bank account"
          busy={isConnecting}
          onPress={connect}
        />
      )}
      <ActionButton
        kind={needsBank ? 'outline' : 'main'}
        label="Withdraw"
        disabled={!online}
        onPress={() => setOpen(true)}
      />
      {!online && (
        <AppText look="detail" muted>
          Withdrawing needs a connection.
        </AppText>
      )}
      {isOpen && <WithdrawPanel totals={totals} onWithdrawn={onWithdrawn} onClose={() => setOpen(false)} />}
    </>
  );
};

export default WithdrawControls;
