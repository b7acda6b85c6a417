// The Store. Each change answers with the account as it then stands.
import { accountSchema, API_PATHS, productListSchema, PRODUCTS, purchaseRequestSchema } from '@aqb/domain';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { readAccount } from '../services/accounts';
import { cancelSubscription, purchase, renewSubscription } from '../services/store';

export const storeRoutes: FastifyPluginAsyncZod = async (app) => {
  const response = { 200: accountSchema };

  app.get(
    API_PATHS.products,
    { schema: { summary: 'What the Store sells', response: { 200: productListSchema } } },
    ({ backend }) => ({ products: Object.values(PRODUCTS), canPurchase: backend.settings.SANDBOX_PURCHASES }),
  );

  app.post(
    API_PATHS.purchases,
    { schema: { summary: 'Buy a product in the sandbox', body: purchaseRequestSchema, response } },
    async ({ backend, userId, body }) => {
      await purchase(backend, userId, body);
      return readAccount(backend.db, userId);
    },
  );

  app.post(
    API_PATHS.restorePurchases,
    { schema: { summary: 'Restore purchases, granting any renewal that is due', response } },
    async ({ backend, userId }) => {
      await renewSubscription(backend, userId);
      return readAccount(backend.db, userId);
    },
  );

  app.delete(
    API_PATHS.subscription,
    { schema: { summary: 'Stop the subscription from renewing', response } },
    async ({ backend, userId }) => {
      await cancelSubscription(backend.db, userId);
      return readAccount(backend.db, userId);
    },
  );
};
