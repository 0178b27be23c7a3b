import { createClient } from './createClient.js';
import { createCredentials } from './createCredentials.js';
import { earningsService } from './services/earningsService.js';
import { jobService } from './services/jobService.js';
import { onSiteService } from './services/onSiteService.js';
import { signInService } from './services/signInService.js';

export const createApi = (connection) => {
  const signIn = signInService(createClient(connection));

  // Each session gets a client of its own, so nothing made under one account can be sent as another.
  const forSession = (sessionHooks) => {
    const credentials = createCredentials({ ...sessionHooks, refresh: signIn.refresh });
    const client = createClient({ ...connection, credentials });
    return {
      jobs: jobService(client),
      onSite: onSiteService(client),
      earnings: earningsService(client),
    };
  };

  return { ...signIn, forSession };
};
