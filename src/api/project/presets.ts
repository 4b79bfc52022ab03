import { MM_PER_FOOT as FOOT, MM_PER_INCH as INCH } from '../units/conversion';
import { createDesign, type Design, type DesignTemplate } from './design';
import type { Decking } from './sectionSchema';
import { DEFAULT_WRAP_SHAPES } from './shapes/defaultShapes';
import { createRing } from './shapes/ring';

const FRAMED_COMPOSITE: Partial<Decking> = {
  boardMaterial: 'composite',
  gapMm: (3 / 16) * INCH,
  fastening: 'hidden_clips',
  hasBorder: true,
};

// Each gap is one that leaves no narrow last row on its outline.
const PRESET_TEMPLATES = {
  backyard: {
    shape: { type: 'rectangle', depthMm: 12 * FOOT, widthMm: 16 * FOOT },
    sections: [{ elevationMm: 42 * INCH, stairs: [{ edgeId: 'front' }] }],
  },
  platform: {
    shape: { type: 'rectangle', depthMm: 10 * FOOT, widthMm: 12 * FOOT },
    sections: [
      {
        elevationMm: 14 * INCH,
        structure: { beamSize: '2x8', beamStyle: 'flush' },
        decking: { boardMaterial: 'cedar', hasBorder: true },
        stairs: [{ edgeId: 'right', widthMm: 72 * INCH }],
      },
    ],
  },
  second_story: {
    shape: { type: 'rectangle', depthMm: 14 * FOOT, widthMm: 20 * FOOT },
    sections: [
      {
        elevationMm: 108 * INCH,
        structure: { joistSize: '2x10', beamSize: '2x12' },
        guard: { heightIn: 42 },
        decking: FRAMED_COMPOSITE,
        stairs: [{ edgeId: 'right', offsetMm: 24 * INCH, widthMm: 42 * INCH }],
      },
    ],
  },
  dining_l: {
    shape: {
      type: 'l_shape',
      depthMm: 10 * FOOT,
      widthMm: 20 * FOOT,
      legWidthMm: 12 * FOOT,
      legDepthMm: 6 * FOOT,
      side: 'left',
    },
    sections: [
      {
        hasInteriorBeams: true,
        decking: { boardMaterial: 'cedar', gapMm: INCH / 4 },
        stairs: [{ edgeId: 'front', widthMm: 48 * INCH }],
      },
    ],
  },
  overlook_t: {
    shape: {
      type: 't_shape',
      depthMm: 8 * FOOT,
      widthMm: 28 * FOOT,
      stemWidthMm: 12 * FOOT,
      stemDepthMm: 8 * FOOT,
      stemOffsetMm: 8 * FOOT,
    },
    sections: [
      {
        elevationMm: 60 * INCH,
        hasInteriorBeams: true,
        decking: { boardMaterial: 'redwood', boardThickness: '2x', gapMm: (3 / 16) * INCH },
        stairs: [{ edgeId: 'front_left' }, { edgeId: 'front_right' }],
      },
    ],
  },
  courtyard_u: {
    shape: {
      type: 'u_shape',
      depthMm: 8 * FOOT,
      widthMm: 30 * FOOT,
      armWidthMm: 10 * FOOT,
      armDepthMm: 8 * FOOT,
    },
    sections: [
      {
        elevationMm: 28 * INCH,
        hasInteriorBeams: true,
        decking: { gapMm: (3 / 16) * INCH },
        stairs: [{ edgeId: 'front', widthMm: 72 * INCH }],
      },
    ],
  },
  terraced: {
    shape: {
      type: 'multi_level',
      depthMm: 12 * FOOT,
      widthMm: 16 * FOOT,
      attachedSections: [
        { depthMm: 12 * FOOT, widthMm: 16 * FOOT, side: 'front', offsetMm: 4 * FOOT },
      ],
    },
    sections: [
      {
        elevationMm: 56 * INCH,
        decking: FRAMED_COMPOSITE,
        stairs: [{ edgeId: 'front', offsetMm: 40 * INCH, widthMm: 48 * INCH }],
        guard: { modeByEdgeId: { front: 'on' } },
      },
      {
        elevationMm: 28 * INCH,
        decking: FRAMED_COMPOSITE,
        stairs: [{ edgeId: 'right', widthMm: 48 * INCH }],
      },
    ],
  },
  garden_octagon: {
    shape: { type: 'octagon', acrossFlatsMm: 14 * FOOT, isOnHouse: false },
    sections: [
      {
        elevationMm: 28 * INCH,
        structure: { joistSize: '2x10', beamSize: '2x8' },
        decking: { boardMaterial: 'redwood', hasBorder: true },
        stairs: [{ edgeId: 'front', widthMm: 48 * INCH }],
      },
    ],
  },
  clipped_corners: {
    shape: {
      type: 'chamfer',
      depthMm: 12 * FOOT,
      widthMm: 20 * FOOT,
      chamferLegMm: 2 * FOOT,
      corners: 'both',
    },
    sections: [
      {
        elevationMm: 48 * INCH,
        structure: { joistSpacingIn: 12 },
        decking: { ...FRAMED_COMPOSITE, gapMm: INCH / 8, boardAngleDeg: 45 },
        stairs: [{ edgeId: 'front', widthMm: 60 * INCH }],
      },
    ],
  },
  corner_wrap: {
    shape: {
      type: 'wrap_around',
      variant: 'house_corner',
      frontWallMm: 18 * FOOT,
      sideWallMm: 12 * FOOT,
      frontDepthMm: 12 * FOOT,
      sideDepthMm: 8 * FOOT,
      side: 'right',
    },
    sections: [
      {
        decking: { gapMm: (3 / 16) * INCH },
        stairs: [
          { edgeId: 'front', offsetMm: 15 * FOOT, widthMm: 48 * INCH },
          { edgeId: 'side_end' },
        ],
      },
    ],
  },
  pool_surround: {
    shape: {
      type: 'wrap_around',
      variant: 'pool',
      poolLengthMm: 18 * FOOT,
      poolWidthMm: 9 * FOOT,
      walkWidthMm: 6 * FOOT,
      sideCount: 3,
    },
    sections: [
      {
        elevationMm: 30 * INCH,
        hasInteriorBeams: true,
        decking: { boardMaterial: 'composite', gapMm: (3 / 16) * INCH, fastening: 'hidden_clips' },
        guard: { modeByEdgeId: { back: 'on', left: 'on', right: 'on' } },
        stairs: [{ edgeId: 'back', widthMm: 48 * INCH }],
      },
    ],
  },
  patio_wrap: {
    shape: DEFAULT_WRAP_SHAPES.patio,
    sections: [
      {
        elevationMm: 14 * INCH,
        hasInteriorBeams: true,
        structure: { beamSize: '2x8', beamStyle: 'flush' },
        decking: { boardMaterial: 'cedar' },
        stairs: [{ edgeId: 'leg_side', widthMm: 60 * INCH }],
      },
    ],
  },
  gazebo_floor: {
    shape: { type: 'gazebo', acrossFlatsMm: 12 * FOOT, sideCount: 6 },
    sections: [
      {
        elevationMm: 21 * INCH,
        structure: { joistSize: '2x10', beamStyle: 'flush' },
        decking: { boardMaterial: 'cedar', hasBorder: true },
        stairs: [{ edgeId: 'front', widthMm: 48 * INCH }],
      },
    ],
  },
  angled_view: {
    shape: {
      type: 'freehand',
      outline: createRing(
        [
          [0, 0, 'edge-1'],
          [22 * FOOT, 0, 'edge-2'],
          [22 * FOOT, 8 * FOOT, 'edge-3'],
          [16 * FOOT, 14 * FOOT, 'edge-4'],
          [0, 14 * FOOT, 'edge-5'],
        ],
        ['edge-1'],
      ),
    },
    sections: [
      {
        elevationMm: 48 * INCH,
        hasInteriorBeams: true,
        structure: { joistSize: '2x10' },
        decking: { boardThickness: '2x', boardAngleDeg: 45 },
        stairs: [{ edgeId: 'edge-3', widthMm: 48 * INCH }],
      },
    ],
  },
} satisfies Record<string, DesignTemplate>;

export type PresetId = keyof typeof PRESET_TEMPLATES;

export const PRESET_IDS = Object.keys(PRESET_TEMPLATES) as PresetId[];

export function createPresetDesign(presetId: PresetId): Design {
  return { ...createDesign(PRESET_TEMPLATES[presetId]), presetId };
}
