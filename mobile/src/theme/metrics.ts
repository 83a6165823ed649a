export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radius = { control: 14, tile: 16, card: 20, sheet: 24, full: 999 };

export const size = { touchTarget: 44, control: 52, floatingButton: 56, tabBar: 56 };

/** The bottom padding that lets a list's last row scroll clear of the floating button. */
export const FLOATING_BUTTON_CLEARANCE = size.floatingButton + 2 * space.lg;
