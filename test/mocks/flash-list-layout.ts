/** FlashList renders only the items that fit its measured size, and Jest measures nothing. */
const measureViewport = () => ({ x: 0, y: 0, width: 390, height: 2000 });

module.exports = {
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: measureViewport,
  measureFirstChildLayout: measureViewport,
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
};
