export const GAME_SCENES = [];
