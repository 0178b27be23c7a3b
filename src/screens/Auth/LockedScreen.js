import { ActionButton, BlankSlate } from '@components/common';
import { CardStack, ScreenFrame } from '@components/containers';
import { phone } from '@stores/phone';

const LockedScreen = () => (
  <ScreenFrame title="Cleaner Jobs">
    <CardStack>
      <BlankSlate
        icon="lock-outline"
        title="Your sign-in could not be read"
        hint="Unlock the phone and try again. Your saved work is untouched."
      >
        <ActionButton label="Try again" onPress={phone.resume} />
        <ActionButton kind="plain" label="Sign in again" onPress={phone.abandonLockedSession} />
      </BlankSlate>
    </CardStack>
  </ScreenFrame>
);

export default LockedScreen;
