export const INFO_SCENES = [];
