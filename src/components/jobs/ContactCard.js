import { ActionButton, AppText, ButtonRow, Card } from '@components/common';
import { callRelay, messageRelay } from '@device/otherApps';
import { useTask } from '@hooks/useTask';
import { toastProblem } from '@utils/toasts';
import { memoOnJob } from './memoOnJob';

const ContactCard = ({ job: { contact, customerFirstName } }) => {
  const [reach] = useTask(
    (open) => open(contact),
    () =>
      toastProblem(new Error(`This phone could not open that. Dial ${contact.phone}, then ${contact.code}.`)),
  );
  return (
    <Card title={`Contact ${customerFirstName}`}>
      <ButtonRow>
        <ActionButton
          kind="soft"
          icon="call"
          label="Call"
          disabled={!contact}
          onPress={() => reach(callRelay)}
        />
        <ActionButton
          kind="soft"
          icon="sms"
          label="Message"
          disabled={!contact}
          onPress={() => reach(messageRelay)}
        />
      </ButtonRow>
      <AppText look="detail" muted>
        {contact
          ? `Both numbers stay private. Keep the job code ${contact.code} at the start of a message.`
          : 'Calls and messages are unavailable for this job.'}
      </AppText>
    </Card>
  );
};

export default memoOnJob(ContactCard, ['id', 'contact']);
