import { createHmac } from 'node:crypto';

import { countBy, range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { createTestServer } from '../../../test/test-server.js';
import { purchases } from '../../db/schema/purchases.js';

const CLAIM = { productId: 'remove_ads', providerRef: 'order-1' };

async function createPurchaseFixture(storeStatus = 'completed') {
  const store = { status: storeStatus };
  const purchaseVerifier = { verifyPurchase: async () => store.status };
  const server = await createTestServer({ dependencies: { purchaseVerifier } });
  const { client } = await server.signIn();

  function sendEvent(status, secret = server.config.PURCHASE_WEBHOOK_SECRET) {
    const body = JSON.stringify({ ...CLAIM, status });
    const signature = `sha256=${createHmac('sha256', secret).update(body).digest('hex')}`;
    return server.client
      .post('/purchases/webhook')
      .type('json')
      .set('X-Tonelark-Signature', signature)
      .send(body);
  }

  return {
    server,
    store,
    client,
    sendEvent,
    claimPurchase: (claimant = client) => claimant.post('/purchases').send(CLAIM),
    getAdsRemoved: async (reader = client) => (await reader.get('/me')).body.adsRemoved,
  };
}

describe('POST /purchases', () => {
  it.each([
    { storeStatus: 'completed', httpStatus: 200, adsRemoved: true },
    { storeStatus: 'pending', httpStatus: 200, adsRemoved: false },
    { storeStatus: 'refunded', httpStatus: 422, adsRemoved: false },
    { storeStatus: null, httpStatus: 422, adsRemoved: false },
  ])('sets adsRemoved to $adsRemoved when the store reports $storeStatus', async (testCase) => {
    const { claimPurchase, getAdsRemoved } = await createPurchaseFixture(testCase.storeStatus);

    await claimPurchase().expect(testCase.httpStatus);

    expect(await getAdsRemoved()).toBe(testCase.adsRemoved);
  });

  it('records a repeated claim once', async () => {
    const { claimPurchase } = await createPurchaseFixture();
    await claimPurchase().expect(200);

    const { body } = await claimPurchase().expect(200);

    expect(body.purchases).toHaveLength(1);
  });

  it('counts a providerRef for one of several accounts that claim it in parallel', async () => {
    const { server, claimPurchase, getAdsRemoved } = await createPurchaseFixture();
    const clients = await Promise.all(range(6).map(async () => (await server.signIn()).client));

    const responses = await Promise.all(clients.map((client) => claimPurchase(client)));

    expect(countBy(responses, ({ status }) => status)).toEqual({ 200: 1, 409: 5 });
    expect((await Promise.all(clients.map((client) => getAdsRemoved(client)))).filter(Boolean)).toHaveLength(
      1,
    );
  });

  it.each([
    ['no verifier is configured', undefined],
    ['the store is unreachable', { verifyPurchase: () => Promise.reject(new Error('Unreachable')) }],
  ])('answers 503 when %s', async (_title, purchaseVerifier) => {
    const { client } = await (await createTestServer({ dependencies: { purchaseVerifier } })).signIn();

    const { body } = await client.post('/purchases').send(CLAIM).expect(503);

    expect(body.error.code).toBe('purchases_unavailable');
  });

  it('keeps the record, detached, after the account is deleted', async () => {
    const { server, client, claimPurchase } = await createPurchaseFixture();
    await claimPurchase().expect(200);

    await client.delete('/me').expect(204);

    expect(await server.database.select().from(purchases)).toMatchObject([{ ...CLAIM, userId: null }]);
  });

  it("passes a deleted account's purchase to one of several accounts that claim it in parallel", async () => {
    const { server, client, claimPurchase } = await createPurchaseFixture();
    await claimPurchase().expect(200);
    await client.delete('/me').expect(204);
    const clients = await Promise.all(range(6).map(async () => (await server.signIn()).client));

    const responses = await Promise.all(clients.map((claimant) => claimPurchase(claimant)));

    expect(countBy(responses, ({ status }) => status)).toEqual({ 200: 1, 409: 5 });
  });

  it("refuses a deleted account's purchase after its refund", async () => {
    const { server, client, claimPurchase, sendEvent } = await createPurchaseFixture();
    await claimPurchase().expect(200);
    await client.delete('/me').expect(204);

    await sendEvent('refunded').expect(204);

    await claimPurchase((await server.signIn()).client).expect(422);
  });
});

describe('POST /purchases/restore', () => {
  it("re-reads the account's purchases on a device whose store has none", async () => {
    const { client, claimPurchase } = await createPurchaseFixture();
    await claimPurchase().expect(200);

    const { body } = await client.post('/purchases/restore').send({}).expect(200);

    expect(body.adsRemoved).toBe(true);
  });

  it('records a store purchase whose claim never reached the server', async () => {
    const { client, getAdsRemoved } = await createPurchaseFixture();

    await client
      .post('/purchases/restore')
      .send({ purchases: [CLAIM] })
      .expect(200);

    expect(await getAdsRemoved()).toBe(true);
  });

  it('verifies a pending purchase again', async () => {
    const { client, store, claimPurchase, getAdsRemoved } = await createPurchaseFixture('pending');
    await claimPurchase().expect(200);
    store.status = 'completed';

    await client.post('/purchases/restore').send({}).expect(200);

    expect(await getAdsRemoved()).toBe(true);
  });

  it('restores the purchase of a deleted account to a new one', async () => {
    const { server, client, claimPurchase } = await createPurchaseFixture();
    await claimPurchase().expect(200);
    await client.delete('/me').expect(204);
    const { client: newClient } = await server.signIn();

    const { body } = await newClient
      .post('/purchases/restore')
      .send({ purchases: [CLAIM] })
      .expect(200);

    expect(body.adsRemoved).toBe(true);
  });

  it("does not restore another account's purchase", async () => {
    const { server, claimPurchase } = await createPurchaseFixture();
    await claimPurchase().expect(200);
    const { client: otherClient } = await server.signIn();

    const { body } = await otherClient
      .post('/purchases/restore')
      .send({ purchases: [CLAIM] })
      .expect(200);

    expect(body).toEqual({ adsRemoved: false, purchases: [] });
  });
});

describe('POST /purchases/webhook', () => {
  it('completes a pending purchase', async () => {
    const { claimPurchase, sendEvent, getAdsRemoved } = await createPurchaseFixture('pending');
    await claimPurchase().expect(200);

    await sendEvent('completed').expect(204);

    expect(await getAdsRemoved()).toBe(true);
  });

  it('keeps a refund when earlier events are delivered again', async () => {
    const { claimPurchase, sendEvent, getAdsRemoved } = await createPurchaseFixture();
    await claimPurchase().expect(200);

    for (const status of ['refunded', 'refunded', 'completed']) await sendEvent(status).expect(204);

    expect(await getAdsRemoved()).toBe(false);
  });

  it('blocks a claim that arrives after its refund', async () => {
    const { claimPurchase, sendEvent } = await createPurchaseFixture();

    await sendEvent('refunded').expect(204);

    await claimPurchase().expect(422);
  });

  it('rejects an event signed with another secret', async () => {
    const { claimPurchase, sendEvent, getAdsRemoved } = await createPurchaseFixture();
    await claimPurchase().expect(200);

    await sendEvent('refunded', 'another-secret').expect(401);

    expect(await getAdsRemoved()).toBe(true);
  });

  it('rejects an unsigned event', async () => {
    const { server } = await createPurchaseFixture();

    await server.client
      .post('/purchases/webhook')
      .send({ ...CLAIM, status: 'refunded' })
      .expect(401);
  });

  it('answers 503 when PURCHASE_WEBHOOK_SECRET is not set', async () => {
    const { client } = await createTestServer({ variables: { PURCHASE_WEBHOOK_SECRET: '' } });

    await client
      .post('/purchases/webhook')
      .send({ ...CLAIM, status: 'refunded' })
      .expect(503);
  });
});
