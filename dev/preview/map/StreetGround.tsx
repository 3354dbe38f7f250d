import { useIsDarkTheme } from '../../../src/theme/colors';
import type { Camera, Viewport } from './projection';

const GROUND_COLORS = {
  light: { land: '#EFEAE1', street: '#FFFFFF', park: '#D5E8CC' },
  dark: { land: '#171513', street: '#2B2824', park: '#1B281D' },
};
const GRID_ANGLE_DEGREES = 24;
const TILE_SIZE = 600;
const AVENUE_OFFSETS = [50, 190, 310, 470];
const STREET_OFFSETS = [30, 105, 180, 255, 330, 405, 480, 555];

/** An invented street grid that moves with the camera, and starts over at each doubling of the scale. */
export function StreetGround({
  camera,
  viewport,
}: {
  camera: Camera;
  viewport: Viewport;
}) {
  const colors = GROUND_COLORS[useIsDarkTheme() ? 'dark' : 'light'];
  const gridScale = 2 ** Math.round(Math.log2(camera.scale));
  const angle = (GRID_ANGLE_DEGREES * Math.PI) / 180;
  // SVG transforms have single precision, so the offset is reduced to one tile here.
  const offsetX =
    ((camera.x * Math.cos(angle) + camera.y * Math.sin(angle)) * gridScale) %
    TILE_SIZE;
  const offsetY =
    ((camera.y * Math.cos(angle) - camera.x * Math.sin(angle)) * gridScale) %
    TILE_SIZE;
  const transform = [
    `translate(${viewport.center.x} ${viewport.center.y})`,
    `rotate(${GRID_ANGLE_DEGREES})`,
    `scale(${camera.scale / gridScale})`,
    `translate(${-offsetX} ${-offsetY})`,
  ].join(' ');
  return (
    <svg aria-hidden width="100%" height="100%">
      <pattern
        id="streets"
        width={TILE_SIZE}
        height={TILE_SIZE}
        patternUnits="userSpaceOnUse"
        patternTransform={transform}
      >
        <g fill="none" stroke={colors.street}>
          <path
            strokeWidth={9}
            d={AVENUE_OFFSETS.map(x => `M${x} 0v${TILE_SIZE}`).join('')}
          />
          <path
            strokeWidth={5}
            d={STREET_OFFSETS.map(y => `M0 ${y}h${TILE_SIZE}`).join('')}
          />
        </g>
        <g fill={colors.park}>
          <rect x={198} y={111} width={104} height={138} rx={6} />
          <rect x={318} y={411} width={144} height={63} rx={6} />
        </g>
      </pattern>
      <rect width="100%" height="100%" fill={colors.land} />
      <rect width="100%" height="100%" fill="url(#streets)" />
    </svg>
  );
}
