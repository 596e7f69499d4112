import type * as Zustand from 'zustand';

const zustand = jest.requireActual<typeof Zustand>('zustand');
const resetFunctions = new Set<() => void>();

function createResettableStore<State>(createState: Zustand.StateCreator<State>) {
  const store = zustand.create(createState);
  resetFunctions.add(() => store.setState(store.getInitialState(), true));
  return store;
}

/** zustand's `create`, in its direct and curried forms, recording each store for `resetStores`. */
export function create<State>(createState?: Zustand.StateCreator<State>) {
  return createState ? createResettableStore(createState) : createResettableStore;
}

export const { createStore, useStore } = zustand;

export function resetStores(): void {
  resetFunctions.forEach((resetStore) => resetStore());
}
