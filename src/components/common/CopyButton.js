import { copyText } from '@device/otherApps';
import { useTask } from '@hooks/useTask';
import { toastDone } from '@utils/toasts';
import ActionButton from './ActionButton';

const CopyButton = ({ text, doneText, ...rest }) => {
  const [copy] = useTask(async () => {
    await copyText(text);
    toastDone(doneText);
  });
  return <ActionButton icon="content-copy" onPress={copy} {...rest} />;
};

export default CopyButton;
