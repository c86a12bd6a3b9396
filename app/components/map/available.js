export const MAP_AVAILABLE = true;
