export const MAP_SCENES = [];
