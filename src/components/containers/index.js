export { default as CardList } from './CardList';
export { default as CardStack } from './CardStack';
export { default as EditorFrame } from './EditorFrame';
export { default as Loaded } from './Loaded';
export { default as PagedList } from './PagedList';
export { default as ScreenFrame } from './ScreenFrame';
export { default as SegmentBar } from './SegmentBar';
