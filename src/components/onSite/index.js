export { default as CompleteControls } from './CompleteControls';
export { default as CompletePanel } from './CompletePanel';
export { default as DismissControls } from './DismissControls';
export { default as RunningTime } from './RunningTime';
export { default as StartControls } from './StartControls';
