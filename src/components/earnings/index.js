export { default as BalanceCards } from './BalanceCards';
export { default as UnsyncedLine } from './UnsyncedLine';
