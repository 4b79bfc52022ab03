import { fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Path } from 'react-native-svg';

import { createDrawingSource } from '../../../test/support/createDrawingSource';
import { parsePoints } from '../../../test/support/feet';
import { listSectionEdges } from '../../api/drawing/sectionEdges';
import { drawView } from '../../api/drawing/views';
import { DrawingView } from './DrawingView';

function renderDrawing(drawing, props) {
  render(<DrawingView drawing={drawing} height={300} {...props} />, {
    wrapper: GestureHandlerRootView,
  });
  fireEvent(screen.getByRole('img'), 'layout', {
    nativeEvent: { layout: { width: 360, height: 300 } },
  });
}

test('a tap reports the nearest edge', async () => {
  const source = createDrawingSource();
  const onPressEdge = jest.fn();
  renderDrawing(drawView('deck', source), {
    edges: listSectionEdges(source.project.sections),
    onPressEdge,
  });
  // The detector applies a new callback in a microtask.
  await screen.findByRole('img');
  fireGestureHandler(getByGestureTestId('drawing-tap'), [{ x: 290, y: 150 }]);
  expect(onPressEdge.mock.calls.map(([edge]) => edge.id)).toEqual(['right']);
});

test('the framing plan of a 196 ft square is at most 15 paths', () => {
  const source = createDrawingSource({ outlineFt: parsePoints('0,0 196,0 196,196 0,196') });
  renderDrawing(drawView('framing', source));
  expect(screen.UNSAFE_getAllByType(Path).length).toBeLessThanOrEqual(15);
});
