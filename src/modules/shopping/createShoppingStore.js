import uniqBy from 'lodash/uniqBy';
import { createStore } from 'zustand/vanilla';
import { createPaintReference } from '../catalog/paintReference';

/** The paints the user plans to buy, each listed once. */
export function createShoppingStore() {
  return createStore(set => ({
    items: [],

    addPaints(paints) {
      const createdAt = new Date().toISOString();
      const newItems = paints.map(paint => ({ ...createPaintReference(paint), createdAt }));
      set(({ items }) => ({ items: uniqBy([...items, ...newItems], 'paintId') }));
    },

    removePaint(paintId) {
      set(({ items }) => ({ items: items.filter(item => item.paintId !== paintId) }));
    },
  }));
}
