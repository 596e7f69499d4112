import { type ReactNode, type Ref, useImperativeHandle } from 'react';

export { ScrollView as BottomSheetScrollView } from 'react-native';

interface ModalProps {
  ref: Ref<{ present: () => void; dismiss: () => void }>;
  onDismiss: () => void;
  children: ReactNode;
}

/** The real modal waits for native layout events, which never arrive under Jest. */
export function BottomSheetModal({ ref, onDismiss, children }: ModalProps): ReactNode {
  useImperativeHandle(ref, () => ({ present: jest.fn(), dismiss: onDismiss }));
  return children;
}

export const useBottomSheetInternal = () => null;
