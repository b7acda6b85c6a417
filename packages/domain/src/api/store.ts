// What the Store sells.
import { z } from 'zod';

import { requestIdSchema } from './account';

export const productIdSchema = z.enum(['credit_pack', 'premium_monthly']);
export type ProductId = z.infer<typeof productIdSchema>;

export const productSchema = z.object({
  id: productIdSchema,
  kind: z.enum(['pack', 'subscription']),
  title: z.string(),
  /** Granted once for a pack, and on each renewal for a subscription. */
  credits: z.int(),
});
export type Product = z.infer<typeof productSchema>;

export const PRODUCTS: Record<ProductId, Product> = {
  credit_pack: { id: 'credit_pack', kind: 'pack', title: 'Credit pack', credits: 1_200 },
  premium_monthly: { id: 'premium_monthly', kind: 'subscription', title: 'Premium', credits: 4_500 },
};

export const productListSchema = z.object({
  products: z.array(productSchema),
  /** False when the operator has turned sandbox purchases off. */
  canPurchase: z.boolean(),
});
export type ProductList = z.infer<typeof productListSchema>;

export const purchaseRequestSchema = z.object({ requestId: requestIdSchema, productId: productIdSchema });
export type PurchaseRequest = z.infer<typeof purchaseRequestSchema>;
