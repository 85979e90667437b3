import { create } from 'zustand';

/** The height of the focused screen's footer above the bottom inset, or 0 when the screen has no footer. */
export const useFooterHeightStore = create<{ footerHeight: number }>(() => ({ footerHeight: 0 }));

export function setFooterHeight(footerHeight: number): void {
  useFooterHeightStore.setState({ footerHeight });
}
