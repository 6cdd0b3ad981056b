import { create } from 'zustand';

/**
 * The signed-in account's chat on this device: `outbox` holds the unsent messages,
 * oldest first, and `typed` what stands in each conversation's field.
 */
export const useChatStore = create(() => ({ outbox: [], typed: {} }));

export const resetChatStore = () =>
  useChatStore.setState(useChatStore.getInitialState());
