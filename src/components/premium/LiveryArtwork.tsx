import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import type { LiveryId } from '../../services/api/generated/endpoints';

const CANVAS_WIDTH = 400;
const CANVAS_HEIGHT = 200;

interface Livery {
  id: LiveryId | null;
  name: string;
  background: string;
  /** The lower left stays calm, because the avatar overlaps it. */
  shapes: ReactElement;
}

/** Returns path data that repeats `buildCell` over a grid. */
function buildGridPath(
  columnCount: number,
  rowCount: number,
  buildCell: (column: number, row: number) => string,
): string {
  return Array.from({ length: columnCount * rowCount }, (_, index) =>
    buildCell(index % columnCount, Math.floor(index / columnCount)),
  ).join('');
}

/** Squares that grow from dots on the left to a full flag on the right. */
const CHECKER_PATH = buildGridPath(17, 8, (column, row) => {
  const side = Math.min(25, 3 + column * 2.2);
  const inset = (25 - side) / 2;
  return (column + row) % 2 === 0
    ? `M${55 + column * 25 + inset} ${row * 25 + inset}h${side}v${side}h${-side}z`
    : '';
});

const TWILL_PATH = buildGridPath(
  18,
  34,
  (column, row) => `M${column * 24 - (row % 4) * 6} ${row * 6}h12v5h-12z`,
);

export const PLAIN_LIVERY: Livery = {
  id: null,
  name: 'No livery',
  background: '#3730A3',
  shapes: (
    <G fill="#6366F1" fillOpacity={0.22}>
      <Circle cx={400} cy={220} r={290} />
      <Circle cx={400} cy={220} r={205} />
      <Circle cx={400} cy={220} r={120} />
    </G>
  ),
};

export const LIVERIES: Livery[] = [
  {
    id: 'endurance',
    name: 'Endurance',
    background: '#8ECFEF',
    shapes: (
      <>
        <Path d="M250 0h88l-92 200h-88z" fill="#0F172A" />
        <Path d="M260 0h68l-92 200h-68z" fill="#F97316" />
        <Path d="M348 0h5l-92 200h-5z" fill="#FFFFFF" />
      </>
    ),
  },
  {
    id: 'heritage',
    name: 'Heritage',
    background: '#0B4A34',
    shapes: (
      <>
        <Path d="M0 112h400v28H0z" fill="#F3E9CF" />
        <Path d="M0 103h400v4H0zM0 145h400v4H0z" fill="#D4A437" />
        <Circle cx={262} cy={126} r={46} fill="#F3E9CF" stroke="#0B4A34" strokeWidth={6} />
        <Path d="M243 101h39v10l-20 43h-14l20-41h-25z" fill="#10231C" />
      </>
    ),
  },
  {
    id: 'rally',
    name: 'Rally',
    background: '#E8ECF2',
    shapes: (
      <G fill="none" strokeWidth={21}>
        <Path d="M0 120H170Q196 120 212 98L298 -20" stroke="#14306E" />
        <Path d="M0 144H176Q209 144 230 115L328 -20" stroke="#0EA5A4" />
        <Path d="M0 168H182Q222 168 248 132L358 -20" stroke="#FACC15" />
        <Path d="M0 192H188Q235 192 266 149L388 -20" stroke="#E11D48" />
      </G>
    ),
  },
  {
    id: 'checkered',
    name: 'Last lap',
    background: '#111827',
    shapes: <Path d={CHECKER_PATH} fill="#F8FAFC" transform="skewX(-18)" />,
  },
  {
    id: 'midnight',
    name: 'Midnight',
    background: '#1B0F3B',
    shapes: (
      <>
        <Path d="M60 200Q330 150 210 78Q420 130 400 200z" fill="#7C3AED" fillOpacity={0.25} />
        <Path d="M84 200Q330 146 196 74Q340 146 122 200z" fill="#22D3EE" />
        <Path d="M156 200Q350 144 200 74Q356 144 174 200z" fill="#E0F2FE" />
        <Path d="M262 200Q384 138 204 74Q394 138 292 200z" fill="#F0389C" />
        <Path d="M326 200Q410 134 208 74Q416 134 340 200z" fill="#FB7185" />
        <Path
          d="M0 76V58h18V44h16v20h12V34h18v24h14V48h20v16h12V26h16v32h16V44h18v18h20V52h16v14h26v4h178v6z"
          fill="#3B2479"
        />
      </>
    ),
  },
  {
    id: 'sunset',
    name: 'Sunset',
    background: '#5B1A4A',
    shapes: (
      <>
        <Path d="M0 62h400v138H0z" fill="#A61E4D" />
        <Path d="M0 92h400v108H0z" fill="#E8452C" />
        <Path d="M0 118h400v82H0z" fill="#FB8B24" />
        <Circle cx={250} cy={140} r={54} fill="#FFE08A" />
        <Path d="M0 142h400v58H0z" fill="#2A1238" />
        <Path d="M202 149h96v6h-96zM214 163h72v5h-72zM230 176h40v4h-40z" fill="#FB8B24" />
      </>
    ),
  },
  {
    id: 'apex',
    name: 'Apex',
    background: '#2B3342',
    shapes: (
      <G fill="none">
        <Circle cx={360} cy={290} r={190} fill="#15803D" stroke="#F8FAFC" strokeWidth={30} />
        <Circle
          cx={360}
          cy={290}
          r={190}
          stroke="#DC2626"
          strokeWidth={30}
          strokeDasharray={[30, 30]}
        />
        <Circle cx={360} cy={290} r={211} stroke="#F8FAFC" strokeWidth={3} />
        <Circle cx={430} cy={440} r={392} stroke="#1B212C" strokeWidth={11} />
        <Circle cx={430} cy={440} r={426} stroke="#1B212C" strokeWidth={11} />
      </G>
    ),
  },
  {
    id: 'carbon',
    name: 'Carbon',
    background: '#0C0F14',
    shapes: (
      <>
        <Path d={TWILL_PATH} fill="#232A35" />
        <Path d="M168 0h44l88 116l-64 84h-44l64-84z" fill="#A3E635" />
        <Path d="M226 0h14l88 116l-64 84h-14l64-84z" fill="#A3E635" fillOpacity={0.6} />
        <Path d="M254 0h5l88 116l-64 84h-5l64-84z" fill="#A3E635" fillOpacity={0.35} />
      </>
    ),
  },
];

/** Returns the plain design for null, and for an id that a newer app version has set. */
export function getLivery(liveryId: string | null): Livery {
  return LIVERIES.find(livery => livery.id === liveryId) ?? PLAIN_LIVERY;
}

/** Fills its parent, cropping the design rather than stretching it. */
export function LiveryArtwork({ livery }: { livery: Livery }) {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${CANVAS_WIDTH} ${CANVAS_HEIGHT}`}
      preserveAspectRatio="xMidYMid slice"
    >
      <Rect width={CANVAS_WIDTH} height={CANVAS_HEIGHT} fill={livery.background} />
      {livery.shapes}
    </Svg>
  );
}
