// The Store: a credit pack and the monthly plan. It opens over any screen.
import { type Account, counted, type Product, type ProductList } from '@aqb/domain';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useAction } from '../../hooks/use-action';
import { updateAccount, useAccount } from '../../stores/account';
import { billing, onlyResumes } from '../../workflows/billing';
import { closeStore, openStore, useStoreSheet } from '../../stores/store-sheet';
import { describeError, showToast } from '../../stores/toasts';
import { space } from '../../theme';
import { Badge } from '../kit/badge';
import { Banner } from '../kit/banner';
import { Button } from '../kit/button';
import { Icon } from '../kit/icon';
import { Beside, Column, Row } from '../kit/layout';
import { RowGroup } from '../kit/row-group';
import { Sheet } from '../kit/sheet';
import { Loading } from '../kit/states';
import { Text } from '../kit/text';

export function StoreSheetHost() {
  const { open, reason } = useStoreSheet();
  const account = useAccount((state) => state.account);
  return open && account ? <StoreSheet account={account} reason={reason} /> : null;
}

function StoreSheet({ account, reason }: { account: Account; reason?: string }) {
  const [shelf, setShelf] = useState<{ list?: ProductList; error?: unknown }>({});
  const { run, busy } = useAction();
  const loading = !shelf.list && !shelf.error;
  useEffect(() => {
    if (!loading) return;
    Promise.all([billing.getProducts(), billing.entitlements().then(updateAccount)]).then(
      ([list]) => setShelf({ list }),
      (error: unknown) => setShelf({ error }),
    );
  }, [loading]);

  const settle = (work: () => Promise<Account | null>, done: string) =>
    void run(async () => {
      const settled = await work();
      if (!settled) return;
      updateAccount(settled);
      // What it said of the balance no longer holds.
      if (settled.balance > account.balance) openStore();
      showToast(done);
    });

  function buyButton({ id, kind, title }: Product) {
    const resumes = onlyResumes(id, account);
    const label = kind === 'pack' ? 'Buy' : resumes ? 'Resume' : 'Subscribe';
    return (
      <Button
        variant="tinted"
        label={label}
        spokenLabel={`${label === 'Subscribe' ? 'Subscribe to' : label} ${title}`}
        disabled={busy || !shelf.list?.canPurchase}
        onPress={() =>
          settle(() => billing.purchase(id), resumes ? `${title} will renew again` : `Bought ${title}`)
        }
      />
    );
  }

  const renderProduct = ({ id, kind, title, credits }: Product) => (
    <Beside
      key={id}
      style={styles.product}
      aside={
        kind === 'subscription' && account.proRenewsAt ? (
          <Badge tone="right" label="Active" />
        ) : (
          buyButton({ id, kind, title, credits })
        )
      }
    >
      <Row gap="md">
        <Icon name={kind === 'pack' ? 'coins' : 'crown'} color="accent" />
        <Column grow gap="none">
          <Text variant="strong">{title}</Text>
          <Text variant="secondary">{`${counted(credits, 'credit')}${kind === 'pack' ? ', which never expire' : ' every month'}`}</Text>
        </Column>
      </Row>
    </Beside>
  );

  return (
    <Sheet title="Store" subtitle={`You have ${counted(account.balance, 'credit')}`} onClose={closeStore}>
      {reason && <Banner tone="partial" message={reason} />}
      {loading && <Loading />}
      {!!shelf.error && (
        <Banner
          tone="wrong"
          message={describeError(shelf.error)}
          action={{ label: 'Try again', onPress: () => setShelf({}) }}
        />
      )}
      {shelf.list && (
        <>
          <RowGroup
            footnote={
              shelf.list.canPurchase
                ? 'Purchases are made in a sandbox, and cost no money.'
                : 'This server sells no credits. Ask whoever runs it for more.'
            }
          >
            {shelf.list.products.map(renderProduct)}
          </RowGroup>
          <Button
            variant="plain"
            label="Restore purchases"
            disabled={busy}
            onPress={() => settle(billing.restore, 'Purchases restored')}
          />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ product: { paddingHorizontal: space.md, paddingVertical: 12 } });
