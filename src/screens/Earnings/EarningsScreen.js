import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { moneyText } from '#rules/money.js';
import { SECOND } from '#rules/time.js';
import { UNFINISHED_WITHDRAWALS } from '#rules/withdrawal.js';
import { BlankSlate, Callout, ChipSegments, NotLoaded } from '@components/common';
import { CardStack, PagedList, ScreenFrame } from '@components/containers';
import { BalanceCards, MoneyCard, UnsyncedLine, WithdrawControls } from '@components/earnings';
import { useNow } from '@hooks/useNow';
import { useRefetch } from '@hooks/useRefetch';
import { refreshMoney, useEarningsStore, useLedgerStore, useWithdrawalsStore } from '@stores/earnings';
import { useProfileStore } from '@stores/profile';

const FOLLOW_EVERY = 10 * SECOND;

const SEGMENTS = [
  { key: 'ledger', label: 'Ledger' },
  { key: 'withdrawals', label: 'Withdrawals' },
];

const BLANKS = {
  ledger: {
    icon: 'receipt-long',
    title: 'No earnings yet',
    hint: 'A job’s payout can be withdrawn 2 days after you finish.',
  },
  withdrawals: { icon: 'account-balance', title: 'No withdrawals yet' },
};

const refetch = () => Promise.all([refreshMoney(), useProfileStore.refresh()]);

const EarningsScreen = ({ navigation }) => {
  const { data: totals, problem } = useEarningsStore();
  const [segment, setSegment] = useState('ledger');
  const now = useNow();
  useRefetch(refetch);

  const isFocused = useIsFocused();
  const isWithdrawing = useWithdrawalsStore(({ data }) =>
    UNFINISHED_WITHDRAWALS.includes(data?.items[0]?.status),
  );
  useEffect(() => {
    if (!isFocused || !isWithdrawing) return undefined;
    const timer = setInterval(refreshMoney, FOLLOW_EVERY);
    return () => clearInterval(timer);
  }, [isFocused, isWithdrawing]);

  if (!totals) {
    return (
      <ScreenFrame title="Earnings">
        <CardStack>
          <UnsyncedLine />
          <NotLoaded problem={problem} onRetry={refetch} />
        </CardStack>
      </ScreenFrame>
    );
  }

  const { currency, awaitingPayment, testMode } = totals;
  const header = (
    <>
      <BalanceCards totals={totals}>
        <WithdrawControls totals={totals} onWithdrawn={() => setSegment('withdrawals')} />
      </BalanceCards>
      <UnsyncedLine />
      {awaitingPayment > 0 && (
        <Callout
          tone="amber"
          icon="schedule"
          text={`Payment pending from customer: ${moneyText(awaitingPayment, currency)}`}
        />
      )}
      {testMode && <Callout tone="blue" text="Test mode: no real money moves" />}
      <ChipSegments segments={SEGMENTS} selected={segment} onSelect={setSegment} />
    </>
  );

  return (
    <ScreenFrame title="Earnings">
      <PagedList
        store={segment === 'ledger' ? useLedgerStore : useWithdrawalsStore}
        header={header}
        empty={<BlankSlate {...BLANKS[segment]} />}
        onRefresh={refetch}
        renderRow={(record) => (
          <MoneyCard
            record={record}
            currency={currency}
            now={now}
            onPress={record.jobId && (() => navigation.navigate('Job', { id: record.jobId }))}
          />
        )}
      />
    </ScreenFrame>
  );
};

export default EarningsScreen;
