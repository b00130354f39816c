import { NoticeEntity } from '../../server/src/modules/notifications/entities';
import {
  createCompany,
  createDocument,
  createDriver,
  linkDriver,
} from '../../test/support/factories';

/** Creates an approved driver whose documents show every badge. */
export async function createFullWallet(server) {
  const company = await createCompany(server);
  const driver = await createDriver(server);
  await linkDriver(server, driver, company);
  const reviewDocument = ({ id, revision }, decision, reason) =>
    company.reviewer.request(`POST /documents/${id}/review`, { decision, reason, revision });

  const previousCap = await createDocument(server, driver, { type: 'cap', daysLeft: -1780 });
  await reviewDocument(
    await createDocument(server, driver, {
      type: 'cap',
      number: 'E860116311',
      daysLeft: 45,
      replacesId: previousCap.id,
    }),
    'approved',
  );
  await reviewDocument(
    await createDocument(server, driver, { type: 'licence', daysLeft: 1100 }),
    'approved',
  );
  await reviewDocument(
    await createDocument(server, driver, { type: 'tachograph', daysLeft: 480 }),
    'rejected',
    'The back is blurred',
  );
  await createDocument(server, driver, { type: 'adr', daysLeft: 790 });
  await createDocument(server, driver, { type: 'insurance', daysLeft: 12 });
  await createDocument(server, driver, { type: 'medical', daysLeft: -4 });
  // Notification banners would cover the screens.
  await server.context.database.manager.deleteAll(NoticeEntity);
  return { driver };
}
