export { default as AskFirst } from './AskFirst';
export { default as BottomPanel } from './BottomPanel';
export { default as DiscardQuestion } from './DiscardQuestion';
export { default as PanelInput } from './PanelInput';
export { default as ToastHost } from './ToastHost';
