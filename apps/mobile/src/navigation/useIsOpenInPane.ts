import { createContext, use } from 'react';

/** The id of the item in the detail pane. SplitView provides it to the list beside that pane. */
export const OpenItemIdContext = createContext<string | undefined>(undefined);

/** Whether the detail pane beside this list shows the contribution, community, thread or user `id`. */
export function useIsOpenInPane(id: string): boolean {
  return use(OpenItemIdContext) === id;
}
