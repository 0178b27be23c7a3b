import { corners, gaps, palette, targets, textStyles } from '@constants/theme';

const BrowserInput = ({ label, onPick, ...input }) => (
  <input
    aria-label={label}
    style={style}
    onChange={({ target }) => target.value && onPick(target.value)}
    {...input}
  />
);

const style = {
  boxSizing: 'border-box',
  width: '100%',
  minWidth: 0,
  height: targets.usual,
  padding: `0 ${gaps.hair}px`,
  border: `1px solid ${palette.outline}`,
  borderRadius: corners.control,
  background: palette.card,
  color: palette.ink,
  fontFamily: textStyles.body.fontFamily,
  fontSize: textStyles.detail.fontSize,
};

export default BrowserInput;
