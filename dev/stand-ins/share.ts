import { createStore, type StoreApi } from 'zustand';
import { createFakeShare, type FakeShare, type SharedItem } from '../../test/fakes/share';

export interface PreviewShare extends FakeShare {
  latestItemStore: StoreApi<SharedItem | null>;
}

export function createPreviewShare(): PreviewShare {
  const latestItemStore = createStore<SharedItem | null>(() => null);
  return { ...createFakeShare((item) => latestItemStore.setState(item, true)), latestItemStore };
}
