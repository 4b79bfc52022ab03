import { createTestProject } from '../../../test/support/createTestProject';
import { createI18n } from '../i18n/translator';
import { buildDeckModel } from '../model/buildDeckModel';
import { describePart } from './describePart';

const model = buildDeckModel(createTestProject({ footingDiameterIn: 24, stairEdgeIndex: 2 }));

test('a footing has its mark on the framing plan, its diameter and its depth', () => {
  const part = { kind: 'footing', footing: model.footings[1] };
  expect(describePart(part, model, createI18n('en').t, 'imperial')).toEqual({
    mark: 'F2',
    title: 'Footing · 24" diameter',
    details: ['8" thick', 'bottom 36" below grade'],
  });
});

test('a stair footing has its mark on the footing plan', () => {
  const part = { kind: 'footing', footing: model.stairs[0].footings[1] };
  expect(describePart(part, model, createI18n('en').t, 'imperial').mark).toBe('SF2');
});

test('a landing pad has its size and no mark', () => {
  const outline = [
    { x: 0, y: 0 },
    { x: 1200, y: 0 },
    { x: 1200, y: 900 },
    { x: 0, y: 900 },
  ];
  const part = { kind: 'landing_pad', pad: { outline, topMm: 0, thicknessMm: 100 } };
  expect(describePart(part, model, createI18n('es').t, 'metric')).toEqual({
    mark: null,
    title: 'Losa de descanso de concreto',
    details: ['1.200 m × 0.900 m', '100 mm de espesor'],
  });
});
