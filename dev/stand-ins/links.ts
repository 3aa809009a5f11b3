import { createStore, type StoreApi } from 'zustand';
import { createFakeLinks, type FakeLinks, type OpenedLink } from '../../test/fakes/links';

export interface PreviewLinks extends FakeLinks {
  latestLinkStore: StoreApi<OpenedLink | null>;
}

export function createPreviewLinks(): PreviewLinks {
  const latestLinkStore = createStore<OpenedLink | null>(() => null);
  return { ...createFakeLinks((link) => latestLinkStore.setState(link, true)), latestLinkStore };
}
