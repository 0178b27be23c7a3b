export { default as CompleteControls } from './CompleteControls';
export { default as DismissControls } from './DismissControls';
export { default as StartControls } from './StartControls';
