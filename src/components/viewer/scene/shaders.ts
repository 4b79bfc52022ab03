// Each surface shader sets `diffuseColor` inside three's Lambert shader, which then lights it.
// Patterns are computed per pixel, and fade out where they are too fine for the screen to resolve.

export const VERTEX_DECLARATIONS = /* glsl */ `
  uniform float undersideShade;
  attribute vec4 faceCoordinatesMm;
  attribute vec4 finish;
  attribute float solidId;
  varying vec4 vFaceMm;
  varying float vHeightMm;
  flat varying vec4 vFinish;
  flat varying float vSolidId;
`;

export const VERTEX_STATEMENTS = /* glsl */ `
  vFaceMm = faceCoordinatesMm;
  vHeightMm = position.y;
  vFinish = vec4(pow(finish.rgb, vec3(2.2)), finish.a);
  if (normal.y < -0.9) vFinish.rgb *= 1.0 - undersideShade;
  vSolidId = solidId;
`;

export const FRAGMENT_DECLARATIONS = /* glsl */ `
  uniform float selectedSolidId;
  varying vec4 vFaceMm;
  varying float vHeightMm;
  flat varying vec4 vFinish;
  flat varying float vSolidId;

  // From 0 to 1. Integer arithmetic gives the same result on every GPU.
  float hashCell(vec2 cell) {
    uvec2 bits = uvec2(ivec2(cell));
    uint hash = bits.x * 374761393u + bits.y * 668265263u;
    hash = (hash ^ (hash >> 13u)) * 1274126177u;
    return float(hash >> 8u) / 16777216.0;
  }

  // Value noise from -0.5 to 0.5.
  float sampleNoise(vec2 point) {
    vec2 cell = floor(point);
    vec2 blend = smoothstep(0.0, 1.0, point - cell);
    float lower = mix(hashCell(cell), hashCell(cell + vec2(1.0, 0.0)), blend.x);
    float upper = mix(hashCell(cell + vec2(0.0, 1.0)), hashCell(cell + 1.0), blend.x);
    return mix(lower, upper, blend.y) - 0.5;
  }

  // 1 where a unit of the coordinate covers many pixels, and 0 where it would alias.
  float getResolvedFraction(float coordinate) {
    return 1.0 - smoothstep(0.2, 0.7, fwidth(coordinate));
  }
`;

export const DECK_SHADER = /* glsl */ `
  float tone = hashCell(vec2(vSolidId, 1.0)) - 0.5;
  vec2 grainMm = vFaceMm.xy + 20000.0 * vec2(hashCell(vec2(vSolidId, 2.0)), tone);

  float drift = sampleNoise(grainMm / vec2(1100.0, 110.0));
  float ring = grainMm.y / 26.0 + 6.0 * drift;
  float latewood = smoothstep(0.3, 0.85, fract(ring)) - smoothstep(0.85, 1.0, fract(ring)) - 0.35;
  vec2 streak = grainMm / vec2(900.0, 30.0);
  vec2 fiber = grainMm / vec2(110.0, 2.5);
  float grain = 0.34 * tone + 0.2 * drift
    - 0.26 * latewood * getResolvedFraction(ring)
    + 0.2 * sampleNoise(streak) * getResolvedFraction(streak.y / 2.0)
    + 0.14 * sampleNoise(fiber) * getResolvedFraction(fiber.y / 2.0);

  // The eased edge of a board, kept about a pixel wide so that adjacent members stay distinct.
  vec2 pixelMm = fwidth(vFaceMm.xy);
  vec2 edges = 1.0 - smoothstep(vec2(0.0), max(vec2(4.0), 1.3 * pixelMm), vFaceMm.zw - abs(vFaceMm.xy));
  edges *= 1.0 - 0.8 * smoothstep(0.15, 1.0, pixelMm / vFaceMm.zw);
  float edge = vFinish.a > 0.0 ? max(edges.x, edges.y) : 0.0;

  vec3 selectionColor = vec3(0.03, 0.36, 0.85);
  vec3 baseColor = vSolidId == selectedSolidId ? selectionColor : vFinish.rgb;
  // Darker wood is also warmer.
  diffuseColor.rgb *= baseColor * (1.0 + vFinish.a * grain * vec3(0.9, 1.05, 1.25)) * (1.0 - 0.62 * edge);
`;

/** Courses depend only on height, so the overlapping wings of a house draw the same pixels. */
export const HOUSE_SHADER = /* glsl */ `
  float course = vHeightMm / 160.0;
  float lapShadow = smoothstep(0.6, 0.88, fract(course)) - smoothstep(0.88, 1.0, fract(course)) - 0.2;
  diffuseColor.rgb *= vFinish.rgb * (1.0 - vFinish.a * lapShadow * getResolvedFraction(course));
`;

/** Fades toward the rim of the disc. */
export const GROUND_SHADER = /* glsl */ `
  vec2 tuft = vFaceMm.xy / 45.0;
  float mottling = 0.1 * sampleNoise(vFaceMm.xy / 900.0) + 0.14 * sampleNoise(tuft) * getResolvedFraction(tuft.y / 2.0);
  diffuseColor.rgb *= vFinish.rgb * (1.0 + mottling);
  diffuseColor.a *= 1.0 - smoothstep(0.4, 0.97, length(vFaceMm.xy / vFaceMm.zw));
`;

/** Fades from grade, at the top of each side face, downward. */
export const SOIL_SHADER = /* glsl */ `
  float depthFraction = -vHeightMm / (2.0 * vFaceMm.z);
  diffuseColor.rgb *= vFinish.rgb;
  diffuseColor.a *= fwidth(vHeightMm) > 0.01 ? 1.0 - smoothstep(0.0, 1.0, depthFraction) : 0.0;
`;
