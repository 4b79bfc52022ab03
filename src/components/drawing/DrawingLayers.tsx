import { memo, useMemo, type ReactElement } from 'react';

import type { DrawingLayer } from '../../api/drawing/drawing';
import { getLayerPath } from '../../api/drawing/svgPath';
import type { Viewport } from '../../api/drawing/viewport';
import { ROLE_STYLES } from './drawingStyles';
import { ShapePath } from './ShapePath';

interface LayerPathProps {
  layer: DrawingLayer;
  viewport: Viewport;
}

const LayerPath = memo(function LayerPath({ layer, viewport }: LayerPathProps): ReactElement {
  const path = useMemo(() => getLayerPath(layer), [layer]);
  return <ShapePath path={path} style={ROLE_STYLES[layer.role]} viewport={viewport} />;
});

interface DrawingLayersProps {
  layers: readonly DrawingLayer[];
  viewport: Viewport;
}

/** One path for each layer. Render it inside an `Svg`. */
export function DrawingLayers({ layers, viewport }: DrawingLayersProps): ReactElement {
  return (
    <>
      {layers.map((layer, index) => (
        <LayerPath key={`${layer.role}-${index}`} layer={layer} viewport={viewport} />
      ))}
    </>
  );
}
