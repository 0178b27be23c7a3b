import { DATA_DIR, readPort } from './demoSettings.js';
import { installPackages } from './installPackages.js';
import { command, runTool } from './run.js';

await command(async (stopped) => {
  const port = readPort();
  await installPackages();
  const { startDemo, WHOLE_NETWORK } = await import('#server/demo/startDemo.js');
  const demo = await startDemo({ dataDir: DATA_DIR, host: WHOLE_NETWORK, port });
  // The app takes the server's host from the address it was loaded from, so it needs only the port.
  const env = { EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_PORT: new URL(demo.address).port };
  try {
    await runTool('expo', ['start', ...process.argv.slice(2)], { env });
  } catch (error) {
    if (!stopped.aborted) throw error;
  } finally {
    await demo.close();
  }
});
