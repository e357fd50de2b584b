import { useEffect, useState } from 'react';

import { createDatabase } from '../database/database';
import type { Services } from '../services';
import { type AppStore, createAppStore } from './store';

type StoreState =
  { status: 'opening' } | { status: 'failed' } | { status: 'ready'; store: AppStore };

async function openAppStore(services: Services): Promise<StoreState> {
  try {
    const database = await createDatabase(await services.openDatabase());
    return { status: 'ready', store: createAppStore({ services, database }) };
  } catch (error) {
    services.logError(error);
    return { status: 'failed' };
  }
}

/** Opens and migrates the database, and creates the store on it. */
export function useAppStore(services: Services): StoreState & { reopen(): void } {
  const [state, setState] = useState<StoreState>({ status: 'opening' });

  useEffect(() => {
    if (state.status === 'opening') {
      void openAppStore(services).then(setState);
    }
  }, [services, state]);

  return { ...state, reopen: () => setState({ status: 'opening' }) };
}
