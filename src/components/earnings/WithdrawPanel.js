import { useState } from 'react';
import { z } from 'zod';
import { amountText, moneyText } from '#rules/money.js';
import { amountProblem } from '#rules/withdrawal.js';
import { ActionButton, PriceField } from '@components/common';
import { BottomPanel, PanelInput } from '@components/overlays';
import { newId } from '@device/newId';
import { useForm } from '@hooks/useForm';
import { useSettled } from '@hooks/useSettled';
import { withdraw } from '@stores/earnings';
import { toastDone } from '@utils/toasts';
import { typedAmount } from '@utils/typedFields';

const WithdrawPanel = ({ totals, onWithdrawn, onClose }) => {
  // Both are fixed as the sheet opens, so confirming again after a lost reply repeats the same withdrawal.
  const [{ available, currency }] = useState(totals);
  const [actionId] = useState(newId);
  const isSettled = useSettled();

  const amount = typedAmount().superRefine((cents, context) => {
    const problem = amountProblem(cents, available);
    if (problem) context.addIssue({ code: 'custom', message: problem.message });
  });
  const form = useForm({
    initial: { amount: amountText(available) },
    schema: z.object({ amount }),
    save: async (fields) => {
      await withdraw(fields.amount, actionId);
      toastDone(`${moneyText(fields.amount, currency)} is on its way to your bank.`);
      onWithdrawn();
      onClose();
    },
  });
  const untouchedProblem = form.isDirty ? undefined : amountProblem(available, available)?.message;

  return (
    <BottomPanel title="Withdraw to your bank" isHoldingInput={form.isDirty} onClose={onClose}>
      <PriceField
        Input={PanelInput}
        label="Amount"
        hint={`${moneyText(available, currency)} available`}
        {...form.field('amount')}
        error={form.errors.amount ?? untouchedProblem}
      />
      <ActionButton label="Confirm" busy={form.isBusy} held={!isSettled} onPress={form.submit} />
    </BottomPanel>
  );
};

export default WithdrawPanel;
