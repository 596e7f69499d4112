import type { ReactElement } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, Text, useColorScheme, View } from 'react-native';
import { create } from 'zustand';

import { colorsByScheme } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { fontFamilies } from '@/constants/typography';

import { useDevelopmentStrings } from './strings';

const STORE_OUTCOMES = ['completed', 'pending', 'unverifiable', 'refused', 'cancelled'] as const;

type StoreOutcome = (typeof STORE_OUTCOMES)[number];

const useDialogStore = create<{ onChoose: ((outcome: StoreOutcome) => void) | null }>(() => ({
  onChoose: null,
}));

export async function promptStoreOutcome(): Promise<StoreOutcome> {
  const outcome = await new Promise<StoreOutcome>((onChoose) => useDialogStore.setState({ onChoose }));
  useDialogStore.setState({ onChoose: null });
  return outcome;
}

/** Stands in for the store's payment sheet, so it renders outside the app's providers, in the system's theme. */
export function FakeStoreDialog(): ReactElement | null {
  const { onChoose } = useDialogStore();
  const { storeTitle, storeOutcomes } = useDevelopmentStrings();
  const colors = colorsByScheme[useColorScheme() === 'dark' ? 'dark' : 'light'];
  if (!onChoose) return null;

  return (
    <Modal transparent aria-label={storeTitle} onRequestClose={() => onChoose('cancelled')}>
      <View style={[styles.backdrop, { backgroundColor: colors.scrim }]}>
        <ScrollView style={[styles.dialog, { backgroundColor: colors.surface }]}>
          <Text style={[styles.title, { color: colors.text }]}>{storeTitle}</Text>
          {STORE_OUTCOMES.map((outcome) => (
            <Pressable
              key={outcome}
              role="button"
              testID={`store-outcome-${outcome}`}
              style={[styles.option, { borderColor: colors.separator }]}
              onPress={() => onChoose(outcome)}
            >
              <Text style={[styles.label, { color: colors.infoText }]}>{storeOutcomes[outcome]}</Text>
            </Pressable>
          ))}
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  dialog: { flexGrow: 0, width: 288, maxHeight: '85%', borderRadius: radii.lg },
  title: { padding: spacing.lg, fontFamily: fontFamilies.bold, fontSize: 16, textAlign: 'center' },
  option: { padding: spacing.lg, borderTopWidth: 1 },
  label: { fontFamily: fontFamilies.regular, fontSize: 15, textAlign: 'center' },
});
