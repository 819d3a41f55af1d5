import { create } from 'zustand';

import type { ClaimFilter } from './queries';

type ClaimListState = {
  filter: ClaimFilter;
  isSearchOpen: boolean;
  searchText: string;
  setFilter: (filter: ClaimFilter) => void;
  setSearchText: (searchText: string) => void;
  toggleSearch: () => void;
};

export const useClaimListStore = create<ClaimListState>()((set) => ({
  filter: 'all',
  isSearchOpen: false,
  searchText: '',
  setFilter: (filter) => set({ filter }),
  setSearchText: (searchText) => set({ searchText }),
  toggleSearch: () => set((state) => ({ isSearchOpen: !state.isSearchOpen, searchText: '' })),
}));
