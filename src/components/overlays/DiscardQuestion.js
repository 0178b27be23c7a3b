import AskFirst from './AskFirst';

const DiscardQuestion = ({ onDiscard, onKeep }) => (
  <AskFirst
    title="Leave without saving?"
    text="Your changes here will be lost."
    confirmLabel="Discard changes"
    cancelLabel="Keep editing"
    onConfirm={onDiscard}
    onCancel={onKeep}
  />
);

export default DiscardQuestion;
