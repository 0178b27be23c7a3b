export { default as ReasonPanel } from './ReasonPanel';
export { default as RequestControls } from './RequestControls';
