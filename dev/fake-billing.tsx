import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';
import { create } from 'zustand';

import { colorsByScheme } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { fontFamilies } from '@/constants/typography';
import type { Schemas } from '@/lib/api/types';
import type { Billing, PurchaseResult } from '@/lib/services';
import { readStoredValue, writeStoredValue } from '@/lib/storage';

const PURCHASE_KEY = 'fake-store-purchase';

/** The server's fake PurchaseVerifier reads the status from the reference. */
function createPurchase(status: string): PurchaseResult {
  return { status: 'purchased', providerRef: `fake-${status}-${randomUUID()}` };
}

const resultFactoriesByLabel: Record<string, () => PurchaseResult> = {
  'Complete the purchase': () => createPurchase('completed'),
  'Leave it pending': () => createPurchase('pending'),
  'Return an unverifiable receipt': () => createPurchase('unverifiable'),
  'Refuse the payment': () => ({ status: 'refused' }),
  Cancel: () => ({ status: 'cancelled' }),
};

const useDialogStore = create<{ onChoose: ((result: PurchaseResult) => void) | null }>(() => ({
  onChoose: null,
}));

/** Asks the developer for the outcome in FakeStoreDialog, and remembers this device's latest purchase. */
export const fakeBilling: Billing = {
  async purchase(productId) {
    const result = await new Promise<PurchaseResult>((onChoose) => useDialogStore.setState({ onChoose }));
    useDialogStore.setState({ onChoose: null });
    if (result.status === 'purchased') {
      await writeStoredValue(PURCHASE_KEY, { productId, providerRef: result.providerRef });
    }
    return result;
  },

  async restore() {
    const purchase = await readStoredValue<Schemas['PurchaseClaim']>(PURCHASE_KEY);
    return purchase ? [purchase] : [];
  },
};

/** Stands in for the store's payment sheet, so it renders outside the app's providers. */
export function FakeStoreDialog(): ReactElement | null {
  const { onChoose } = useDialogStore();
  if (!onChoose) return null;

  return (
    <Modal transparent aria-label="Test store" onRequestClose={() => onChoose({ status: 'cancelled' })}>
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <Text style={styles.title}>Test store: nothing is charged</Text>
          {Object.entries(resultFactoriesByLabel).map(([label, createResult]) => (
            <Pressable
              key={label}
              role="button"
              style={styles.option}
              onPress={() => onChoose(createResult())}
            >
              <Text style={styles.label}>{label}</Text>
            </Pressable>
          ))}
        </View>
      </View>
    </Modal>
  );
}

const colors = colorsByScheme.light;
const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
  dialog: { width: 288, borderRadius: radii.lg, backgroundColor: colors.surface },
  title: {
    padding: spacing.lg,
    fontFamily: fontFamilies.bold,
    fontSize: 16,
    textAlign: 'center',
    color: colors.text,
  },
  option: { padding: spacing.lg, borderTopWidth: 1, borderColor: colors.separator },
  label: { fontFamily: fontFamilies.regular, fontSize: 15, textAlign: 'center', color: colors.infoText },
});
