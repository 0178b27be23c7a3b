import { useEffect } from 'react';
import { NotLoaded } from '@components/common';
import { CardStack, ScreenFrame } from '@components/containers';
import { BalanceCards, UnsyncedLine } from '@components/earnings';
import { useFresh } from '@hooks/useRefetch';
import { useEarningsStore } from '@stores/earnings';
import { useJobsStore } from '@stores/jobs';

const EarningsScreen = () => {
  const { data, problem } = useFresh(useEarningsStore);
  const appliedBatches = useJobsStore((state) => state.appliedBatches);
  useEffect(() => {
    useEarningsStore.refresh();
  }, [appliedBatches]);
  return (
    <ScreenFrame title="Earnings">
      <CardStack>
        {data ? (
          <BalanceCards totals={data} />
        ) : (
          <NotLoaded problem={problem} onRetry={useEarningsStore.refresh} />
        )}
        <UnsyncedLine />
      </CardStack>
    </ScreenFrame>
  );
};

export default EarningsScreen;
