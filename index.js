import { registerRootComponent } from 'expo';
import { runInBackground } from '@device/backgroundTask';
import { sendWaitingChanges } from '@stores/phone';
import App from './App';

// The system may start the app with no screen, so the task is defined here and not in a component.
runInBackground(sendWaitingChanges);

registerRootComponent(App);
