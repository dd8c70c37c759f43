export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, cardGutter: 20, headerGutter: 24 };

export const RADII = { input: 8, card: 12, group: 16, pill: 28 };

export const MINIMUM_TARGET_SIZE = 48;

export const MOTION_DURATION_MS = 240;
