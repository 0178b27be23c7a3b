import { createClient } from './createClient.js';
import { createCredentials } from './createCredentials.js';
import { earningsService } from './services/earningsService.js';
import { jobService } from './services/jobService.js';
import { ownedListService, replacedListService } from './services/listServices.js';
import { noticeService } from './services/noticeService.js';
import { onSiteService } from './services/onSiteService.js';
import { placeService } from './services/placeService.js';
import { profileService } from './services/profileService.js';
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
      profile: profileService(client),
      notices: noticeService(client),
      packages: ownedListService(client, '/packages'),
      extras: ownedListService(client, '/extras'),
      areas: ownedListService(client, '/areas'),
      blockedDates: ownedListService(client, '/blocked-dates'),
      discounts: replacedListService(client, '/discounts'),
      availability: replacedListService(client, '/availability'),
      places: placeService(client),
    };
  };

  return { ...signIn, forSession };
};
