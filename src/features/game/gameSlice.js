export const gameReducer = (state = {}) => state;
