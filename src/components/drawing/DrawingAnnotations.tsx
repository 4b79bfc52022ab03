import type { ReactElement } from 'react';
import { Text } from 'react-native-svg';

import { listTexts, type AnnotationLayout } from '../../api/drawing/layout';
import { BASELINE_OFFSET_EM } from '../../api/drawing/placedText';
import { getPolygonsPath, getSegmentsPath } from '../../api/drawing/svgPath';
import { getScreenPoint, type Viewport } from '../../api/drawing/viewport';
import { FONTS, useColors } from '../common/theme';
import { useDrawingFontSize, type ShapeStyle } from './drawingStyles';
import { ShapePath } from './ShapePath';

const STROKE_STYLE: ShapeStyle = { stroke: 'textSecondary', strokeWidth: 0.6 };
const MASK_STYLE: ShapeStyle = { fill: 'surface', opacity: 0.9 };
const EDITABLE_MASK_STYLE: ShapeStyle = {
  fill: 'primarySoft',
  stroke: 'primarySoft',
  strokeWidth: 3,
};

interface DrawingAnnotationsProps {
  layout: AnnotationLayout;
  viewport: Viewport;
  /** Sets off the values that a tap can change. */
  isEditable?: boolean;
}

/** Dimensions and labels, laid out for the viewport's scale. Render it inside an `Svg`. */
export function DrawingAnnotations({
  layout,
  viewport,
  isEditable = false,
}: DrawingAnnotationsProps): ReactElement {
  const colors = useColors();
  const fontSize = useDrawingFontSize();
  const strokes = [...layout.dimensions, ...layout.labels].flatMap((placed) => placed.strokes);
  const texts = listTexts(layout).map((text) => ({
    ...text,
    isButton: isEditable && text.target !== undefined,
  }));
  const getMaskPath = (isButton: boolean): string =>
    getPolygonsPath(texts.filter((text) => text.isButton === isButton).map(({ box }) => box));
  return (
    <>
      <ShapePath path={getSegmentsPath(strokes)} style={STROKE_STYLE} viewport={viewport} />
      <ShapePath path={getMaskPath(false)} style={MASK_STYLE} viewport={viewport} />
      <ShapePath path={getMaskPath(true)} style={EDITABLE_MASK_STYLE} viewport={viewport} />
      {texts.map(({ content, center, angleDeg, isButton }, index) => {
        const { x, y } = getScreenPoint(viewport, center);
        return (
          <Text
            key={index}
            transform={`translate(${x} ${y}) rotate(${angleDeg})`}
            dy={BASELINE_OFFSET_EM * fontSize}
            textAnchor="middle"
            fontFamily={isButton ? FONTS.semiBold : FONTS.medium}
            fontSize={fontSize}
            fill={isButton ? colors.primary : colors.text}
          >
            {content}
          </Text>
        );
      })}
    </>
  );
}
