import { useContext } from 'react';
import { useStore } from 'zustand';
import { StoresContext } from './AppProvider';

export function useStores() {
  return useContext(StoresContext);
}

/** Subscribes to one store. `selector` must return a stable value while the state is unchanged. */
export function useStoreState(storeName, selector) {
  return useStore(useStores()[storeName], selector);
}
