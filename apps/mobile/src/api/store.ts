// The server's sandbox Store.
import { type Account, API_PATHS, type ProductList, type PurchaseRequest } from '@aqb/domain';

import { callAsLearner } from './client';

export const fetchProducts = (): Promise<ProductList> => callAsLearner({ url: API_PATHS.products });

export const recordPurchase = (data: PurchaseRequest): Promise<Account> =>
  callAsLearner({ method: 'POST', url: API_PATHS.purchases, data });

export const restorePurchases = (): Promise<Account> =>
  callAsLearner({ method: 'POST', url: API_PATHS.restorePurchases });

export const endSubscription = (): Promise<Account> =>
  callAsLearner({ method: 'DELETE', url: API_PATHS.subscription });
