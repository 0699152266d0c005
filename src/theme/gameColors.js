import { BRAND_COLORS } from './colors';

export const CONFETTI_COLORS = [BRAND_COLORS.yellow, '#2ED573', '#64B5F6', '#FF4FA3'];
