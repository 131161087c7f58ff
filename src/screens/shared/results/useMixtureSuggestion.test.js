import { act, renderHook, waitFor } from '@testing-library/react-native';
import { createTestStores } from '../../../../test/createTestStores';
import { MACRAGGE_BLUE, WHITE_SCAR } from '../../../../test/fixtures/paints';
import { AppProvider } from '../../../modules/app/AppProvider';
import { createColorFromHex } from '../../../utils/color/createColor';
import { useMixtureSuggestion } from './useMixtureSuggestion';

const MIXABLE_SOURCE = { color: createColorFromHex('#3C6FA8') };
const OWNED_SOURCE = { color: WHITE_SCAR };

async function renderSuggestion(initialProps) {
  const context = await createTestStores();
  const inventory = context.stores.inventory.getState();
  inventory.addPaints([MACRAGGE_BLUE, WHITE_SCAR]);
  const wrapper = ({ children }) => <AppProvider {...context}>{children}</AppProvider>;
  return { inventory, ...renderHook(useMixtureSuggestion, { wrapper, initialProps }) };
}

function waitForStatus(result, expectedStatus) {
  return waitFor(() => expect(result.current.status).toBe(expectedStatus));
}

afterEach(() => jest.useRealTimers());

test("a new source never shows the previous source's result", async () => {
  const { result, rerender } = await renderSuggestion(MIXABLE_SOURCE);
  await waitForStatus(result, 'found');

  rerender(OWNED_SOURCE);

  expect(result.current).toEqual({ status: 'searching', progress: 0 });
  await waitForStatus(result, 'noImprovement');
});

test('a superseded search that ends last does not replace the newer result', async () => {
  jest.useFakeTimers();
  const { result, rerender } = await renderSuggestion(MIXABLE_SOURCE);

  rerender(OWNED_SOURCE);
  await act(() => jest.runAllTimersAsync());

  expect(result.current).toMatchObject({ nearestMatch: { paint: WHITE_SCAR, deltaE: 0 } });
});

test('an inventory change starts a new search', async () => {
  const { result, inventory } = await renderSuggestion(MIXABLE_SOURCE);
  await waitForStatus(result, 'found');

  act(() => inventory.setQuantity(WHITE_SCAR, 0));

  await waitForStatus(result, 'tooFewPaints');
});
