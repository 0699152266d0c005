export const REMINDER_SCENES = [];
