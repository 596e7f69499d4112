import { createErrorResponse, mockApiRoute } from '@test/fake-api';
import { renderScreen } from '@test/render-screen';
import { signInTestUser } from '@test/test-session';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import { queryClient } from '@/lib/query-client';

import { AdBanner } from './ad-banner';
import { AdRemovalSection } from './ad-removal-section';

const CLAIM = { productId: 'remove_ads', providerRef: 'order-1' };
const NO_PURCHASE = { adsRemoved: false, purchases: [] };
const COMPLETED = { adsRemoved: true, purchases: [{ ...CLAIM, status: 'completed' }] };

const adSlot = {
  Banner: ({ isPersonalized }) => <Text>{isPersonalized ? 'Personalized ad' : 'Generic ad'}</Text>,
};

async function renderPurchaseRows(purchaseResult = { status: 'purchased', providerRef: CLAIM.providerRef }) {
  const billing = { purchase: jest.fn(async () => purchaseResult), restore: jest.fn(async () => [CLAIM]) };
  const restoreRoute = mockApiRoute('POST /purchases/restore', () => NO_PURCHASE);
  await signInTestUser();
  renderScreen(
    <>
      <AdRemovalSection />
      <AdBanner />
    </>,
    { services: { billing, adSlot } },
  );
  return { billing, restoreRoute };
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

describe('AdBanner', () => {
  it('is personalized only once consent is granted', async () => {
    renderScreen(<AdBanner />, { services: { adSlot, requestTrackingConsent: async () => true } });

    expect(screen.getByText('Generic ad')).toBeOnTheScreen();
    expect(await screen.findByText('Personalized ad')).toBeOnTheScreen();
  });

  it.each([
    ['is refused', async () => false],
    ['cannot be read', () => Promise.reject(new Error('Unavailable'))],
  ])('is not personalized when consent %s', async (_title, requestTrackingConsent) => {
    renderScreen(<AdBanner />, { services: { adSlot, requestTrackingConsent } });

    await waitFor(() => expect(queryClient.isFetching()).toBe(0));

    expect(screen.getByText('Generic ad')).toBeOnTheScreen();
  });

  it('neither renders nor asks for consent when ads are removed', async () => {
    const requestTrackingConsent = jest.fn();
    await signInTestUser({ adsRemoved: true });

    renderScreen(<AdBanner />, { services: { adSlot, requestTrackingConsent } });

    expect(screen.queryByText(/ ad$/)).toBeNull();
    expect(requestTrackingConsent).not.toHaveBeenCalled();
  });
});

describe('AdRemovalSection', () => {
  it('has no rows without a Billing adapter', () => {
    renderScreen(<AdRemovalSection />);

    expect(screen.queryByText('Remove ads')).toBeNull();
  });

  it('hides the banner once the server confirms the purchase', async () => {
    await renderPurchaseRows();
    const route = mockApiRoute('POST /purchases', () => COMPLETED);

    pressButton(/Remove ads/);

    await screen.findByText('Ads removed');
    expect(route.mock.calls[0][0].body).toEqual(CLAIM);
    expect(screen.queryByText('Generic ad')).toBeNull();
  });

  it.each([
    [
      'is pending',
      () => ({ adsRemoved: false, purchases: [{ ...CLAIM, status: 'pending' }] }),
      /payment is pending/,
    ],
    ['is unverified', () => createErrorResponse(422, 'purchase_invalid'), /store couldn’t confirm/],
    ['cannot be recorded', () => createErrorResponse(503, 'purchases_unavailable'), /Tap Restore purchase/],
  ])('keeps the banner and explains when the purchase %s', async (_title, createResponse, message) => {
    await renderPurchaseRows();
    mockApiRoute('POST /purchases', createResponse);

    pressButton(/Remove ads/);

    await screen.findByText(message);
    expect(screen.getByText('Generic ad')).toBeOnTheScreen();
  });

  it.each(['cancelled', 'refused'])('claims nothing when the payment is %s', async (status) => {
    const { billing } = await renderPurchaseRows({ status });
    const route = mockApiRoute('POST /purchases', () => COMPLETED);

    pressButton(/Remove ads/);

    await waitFor(() => expect(billing.purchase).toHaveBeenCalledWith('remove_ads'));
    await waitFor(() => expect(queryClient.isMutating()).toBe(0));
    expect(route).not.toHaveBeenCalled();
  });

  it.each([
    ['the account already has the purchase', COMPLETED, 'Ads removed'],
    [
      'the server cannot verify purchases',
      createErrorResponse(503, 'purchases_unavailable'),
      /aren’t available/,
    ],
  ])('does not open the store when %s', async (_title, response, message) => {
    const { billing, restoreRoute } = await renderPurchaseRows();
    restoreRoute.mockReturnValue(response);

    pressButton(/Remove ads/);

    await screen.findByText(message);
    expect(billing.purchase).not.toHaveBeenCalled();
  });

  it("sends the store's purchases when restoring", async () => {
    const { restoreRoute } = await renderPurchaseRows();
    restoreRoute.mockReturnValue(COMPLETED);

    pressButton('Restore purchase');

    await screen.findByText('Ads removed');
    expect(restoreRoute.mock.calls[0][0].body).toEqual({ purchases: [CLAIM] });
  });

  it('explains a store purchase that the server did not link to the account', async () => {
    await renderPurchaseRows();

    pressButton('Restore purchase');

    expect(await screen.findByText(/Sign in with the account that bought it/)).toBeOnTheScreen();
  });

  it('says so when there is nothing to restore', async () => {
    const { billing } = await renderPurchaseRows();
    billing.restore.mockResolvedValue([]);

    pressButton('Restore purchase');

    expect(await screen.findByText('No purchase found for this account.')).toBeOnTheScreen();
  });
});
