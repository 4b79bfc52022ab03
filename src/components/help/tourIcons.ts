import type { Catalog } from '../../api/i18n/catalog';
import type { IconName } from '../common/Icon';
import type { EditorTabName } from '../navigation/routes';

/** The icon of each step. The catalog gives the steps and their order. */
export const TOUR_ICONS: {
  [Tab in EditorTabName]: Record<keyof Catalog['tour']['steps'][Tab], IconName>;
} = {
  Plan: {
    resize: 'arrow-expand-horizontal',
    type: 'ruler',
    zoom: 'gesture-pinch',
    views: 'layers-outline',
    draw: 'pencil-outline',
    corners: 'vector-square-edit',
  },
  Structure: {
    frame: 'view-column-outline',
    checks: 'check-circle-outline',
    fixes: 'wrench-outline',
    posts: 'pillar',
  },
  Stairs: { add: 'gesture-tap', size: 'stairs', marks: 'tape-measure', guards: 'fence' },
  Viewer: {
    orbit: 'rotate-orbit',
    layers: 'layers-outline',
    views: 'cube-outline',
    pieces: 'gesture-tap',
    camera: 'camera-outline',
  },
  Materials: { purchase: 'cart-outline', cuts: 'saw-blade', diagrams: 'view-sequential-outline' },
  Cost: {
    total: 'calculator-variant-outline',
    rates: 'percent-outline',
    prices: 'tag-outline',
    extras: 'playlist-plus',
  },
  Export: {
    document: 'file-document-outline',
    options: 'printer-outline',
    cad: 'cube-outline',
    share: 'share-variant-outline',
  },
};
