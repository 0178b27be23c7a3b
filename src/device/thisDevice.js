import AsyncStorage from '@react-native-async-storage/async-storage';
import { newId } from './newId';
import { reportProblem } from './reportProblem';
import { tokenVault } from './tokenVault';

export const thisDevice = {
  storage: AsyncStorage,
  vault: tokenVault,
  deviceNow: () => Date.now(),
  timers: { setTimeout: (task, ms) => setTimeout(task, ms), clearTimeout: (timer) => clearTimeout(timer) },
  random: Math.random,
  newId,
  report: reportProblem,
};
