import { atom, createStore, useAtomValue } from 'jotai';

import type { Database } from '../database/database';
import type { Services } from '../services';

export type AppStore = ReturnType<typeof createStore>;

interface Dependencies {
  services: Services;
  database: Database;
}

const injectedDependenciesAtom = atom<Dependencies | null>(null);

const dependenciesAtom = atom((get) => {
  const dependencies = get(injectedDependenciesAtom);
  if (dependencies === null) {
    throw new Error('The store has no dependencies: create it with createAppStore');
  }
  return dependencies;
});

export const servicesAtom = atom((get) => get(dependenciesAtom).services);
export const databaseAtom = atom((get) => get(dependenciesAtom).database);

export function createAppStore(dependencies: Dependencies): AppStore {
  const store = createStore();
  store.set(injectedDependenciesAtom, dependencies);
  return store;
}

export function useServices(): Services {
  return useAtomValue(servicesAtom);
}
