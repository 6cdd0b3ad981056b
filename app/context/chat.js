import { create } from 'zustand';

/**
 * The signed-in account's outbox: `outbox` holds the unsent messages, oldest first, and
 * `started` gives the server's id for each pending conversation that has since got one.
 */
export const useChatStore = create(() => ({ outbox: [], started: {} }));

export const resetChatStore = () =>
  useChatStore.setState(useChatStore.getInitialState());
