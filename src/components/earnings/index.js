export { default as BalanceCards } from './BalanceCards';
export { default as MoneyCard } from './MoneyCard';
export { default as UnsyncedLine } from './UnsyncedLine';
export { default as WithdrawControls } from './WithdrawControls';
