import { useContext } from 'react';
import { ServicesContext } from './AppProvider';

export function useServices() {
  return useContext(ServicesContext);
}
