import { useEffect } from 'react';
import { palette } from '@constants/theme';
import { announceOnIos } from '@device/announce';
import AppText from './AppText';

const FieldProblem = ({ text, ...rest }) => {
  useEffect(() => {
    if (text) announceOnIos(text);
  }, [text]);
  if (!text) return null;
  return (
    <AppText role="alert" accessibilityLiveRegion="polite" look="label" color={palette.danger} {...rest}>
      {text}
    </AppText>
  );
};

export default FieldProblem;
