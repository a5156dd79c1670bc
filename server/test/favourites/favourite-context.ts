import { addFavourite, listFavourites, updateFavourite } from '@aste/domain/api/favourites';
import { runAlerts } from '../../src/alerts/run-alerts.ts';
import { createTestContext } from '../support/test-context.ts';

/** Gives `server` a user whose only favourite is `lot`. `collectMails` runs the alert job and returns what it sent. */
export async function addFavouriteUser(server, lot, userOptions) {
  const user = await server.addUser(userOptions);
  await user.call(addFavourite, { params: lot });
  return {
    user,
    saveDetails: (body) => user.call(updateFavourite, { params: lot, body }),
    listItems: async () => (await user.call(listFavourites)).items,
    async collectMails() {
      const previousMailCount = server.mailbox.mails.length;
      await runAlerts(server.services, 0);
      return server.mailbox.mails.slice(previousMailCount);
    },
  };
}

export async function createFavouriteContext(lotFields, userOptions) {
  const server = await createTestContext();
  const lot = await server.addLot(lotFields);
  const changeLot = (fields) => server.updateLot(lot.id, fields);
  return { ...server, ...(await addFavouriteUser(server, lot, userOptions)), lot, changeLot };
}
