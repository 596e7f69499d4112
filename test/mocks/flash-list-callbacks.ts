import { act } from '@testing-library/react-native';

const flashListCallbacks = jest.requireActual(
  '@shopify/flash-list/dist/recyclerview/hooks/useUnmountAwareCallbacks',
);

/** FlashList sets its state one frame after loading, which can fall between two awaited assertions. */
function useUnmountAwareAnimationFrame() {
  const { requestAnimationFrame } = flashListCallbacks.useUnmountAwareAnimationFrame();
  return {
    requestAnimationFrame: (callback: FrameRequestCallback) =>
      requestAnimationFrame((time: number) => act(() => callback(time))),
  };
}

module.exports = { ...flashListCallbacks, useUnmountAwareAnimationFrame };
