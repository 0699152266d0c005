/** Background and two shape colors for the artwork of an event without an image. */
export const ARTWORK_PALETTES = [
  ['#3A0CA3', '#FF4D9D', '#FFD6E8'],
  ['#06283D', '#00C2A8', '#E8FFF7'],
  ['#1B1464', '#4DABFF', '#FFCC00'],
  ['#2D0A31', '#FF5A4E', '#FFCC00'],
  ['#0B3D2E', '#9BE564', '#FFF3B0'],
  ['#B3261E', '#FFB347', '#FFF1DC'],
  ['#14213D', '#FCA311', '#E5E5E5'],
  ['#4A1D96', '#22D3EE', '#F5D0FE'],
];
