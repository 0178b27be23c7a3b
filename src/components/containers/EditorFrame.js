import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { ActionButton, SubmitButton } from '@components/common';
import { AskFirst, DiscardQuestion } from '@components/overlays';
import CardStack from './CardStack';
import ScreenFrame from './ScreenFrame';

/** A screen that edits one `form`. It closes once saved or deleted, and asks before dropping changes. */
const EditorFrame = ({ title, noun, form, onDelete, children }) => {
  const navigation = useNavigation();
  const [exit, setExit] = useState(null);
  const [deletion, setDeletion] = useState(null);
  const isDone = form.hasSaved || deletion === 'done';

  usePreventRemove(form.isDirty && !isDone, ({ data }) => setExit(data.action));
  useEffect(() => {
    if (isDone) navigation.goBack();
  }, [isDone, navigation]);

  const remove = async () => {
    await onDelete().finally(() => setDeletion(null));
    setDeletion('done');
  };

  return (
    <ScreenFrame title={title} onBack={navigation.goBack} footer={<SubmitButton form={form} label="Save" />}>
      <CardStack>
        {children}
        {onDelete && (
          <ActionButton
            kind="plainDanger"
            icon="delete-outline"
            label={`Delete ${noun}`}
            onPress={() => setDeletion('asking')}
          />
        )}
      </CardStack>
      {deletion === 'asking' && (
        <AskFirst
          title={`Delete this ${noun}?`}
          text="Jobs that you already have stay as they are."
          confirmLabel="Delete"
          onConfirm={remove}
          onCancel={() => setDeletion(null)}
        />
      )}
      {exit && <DiscardQuestion onDiscard={() => navigation.dispatch(exit)} onKeep={() => setExit(null)} />}
    </ScreenFrame>
  );
};

export default EditorFrame;
