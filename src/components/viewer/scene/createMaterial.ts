import { MeshLambertMaterial, type IUniform, type MeshLambertMaterialParameters } from 'three';

import { FRAGMENT_DECLARATIONS, VERTEX_DECLARATIONS, VERTEX_STATEMENTS } from './shaders';

export function createMaterial(
  surfaceShader: string,
  parameters: MeshLambertMaterialParameters,
  uniforms: Record<string, IUniform> = {},
): MeshLambertMaterial {
  const material = new MeshLambertMaterial(parameters);
  material.customProgramCacheKey = () => surfaceShader;
  material.onBeforeCompile = (shader) => {
    Object.assign(shader.uniforms, uniforms);
    shader.vertexShader =
      VERTEX_DECLARATIONS +
      shader.vertexShader.replace('#include <color_vertex>', VERTEX_STATEMENTS);
    shader.fragmentShader =
      FRAGMENT_DECLARATIONS +
      shader.fragmentShader.replace('#include <color_fragment>', surfaceShader);
  };
  return material;
}
