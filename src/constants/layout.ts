export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { sm: 12, md: 16, lg: 20, xl: 28, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

export const MAX_CONTENT_WIDTH = 800;

/** Shared by every sliding indicator and thumb, so that they move alike. */
export const SPRING_CONFIG = { damping: 24, stiffness: 260, mass: 0.9 } as const;
