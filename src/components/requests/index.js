export { default as RequestControls } from './RequestControls';
