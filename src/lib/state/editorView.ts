import { createStore } from 'zustand/vanilla';

export const VIEW_TABS = ['Wave', 'Table', 'Spectrum'] as const;

/** What a phone's editor shows, shared by its three screens. */
export const createEditorView = () =>
  createStore<{ tab: (typeof VIEW_TABS)[number]; keyboardOpen: boolean }>(() => ({
    tab: 'Wave',
    keyboardOpen: false,
  }));
