import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { ARTWORK_PALETTES } from '../../../theme/artworkPalettes';

const BAR_COUNT = 6;

function hashText(text) {
  return [...text].reduce((hash, character) => (hash * 31 + character.codePointAt(0)) % 1e9, 7);
}

function drawBars(seed, colors) {
  return Array.from({ length: BAR_COUNT }, (_, index) => {
    const height = 24 + (Math.floor(seed / 7 ** index) % 7) * 8;
    const bar = { x: 11 + index * 14, y: 50 - height / 2, width: 8, height, rx: 4 };
    return <Rect key={index} {...bar} fill={colors[index % 2]} />;
  });
}

function drawRings(seed, [primary, secondary], background) {
  const drift = (seed % 3) * 4 - 4;
  return [primary, background, secondary, background].map((fill, index) => (
    <Circle
      key={index}
      cx={50 + index * drift}
      cy={50 + index * 3}
      r={40 - index * 10}
      fill={fill}
    />
  ));
}

function drawWaves(seed, [primary, secondary]) {
  const wave = y => `M0 ${y}q12.5 -14 25 0t25 0t25 0t25 0V100H0z`;
  return [
    <Circle key="sun" cx={30 + (seed % 5) * 10} cy={36} r={18} fill={secondary} />,
    <Path key="back" d={wave(58)} fill={primary} opacity={0.55} />,
    <Path key="front" d={wave(76)} fill={primary} />,
  ];
}

function drawPeaks(seed, [primary, secondary]) {
  return [
    <Circle key="moon" cx={seed % 2 ? 74 : 26} cy={28} r={10} fill={secondary} />,
    <Path key="back" d="M-10 100L32 38l42 62z" fill={primary} opacity={0.55} />,
    <Path key="front" d="M24 100L66 46l44 54z" fill={primary} />,
  ];
}

const MOTIFS = [drawBars, drawRings, drawWaves, drawPeaks];

/** Abstract artwork that is always the same for one `title`. It covers its parent. */
export function GeneratedArtwork({ title }) {
  const hash = hashText(title);
  const [background, ...colors] = ARTWORK_PALETTES[hash % ARTWORK_PALETTES.length];
  const seed = Math.floor(hash / ARTWORK_PALETTES.length);
  const drawMotif = MOTIFS[seed % MOTIFS.length];

  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="xMidYMid slice">
      <Rect width={100} height={100} fill={background} />
      {drawMotif(Math.floor(seed / MOTIFS.length), colors, background)}
    </Svg>
  );
}
