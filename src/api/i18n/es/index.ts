import { backup } from './backup';
import { common } from './common';
import { cost } from './cost';
import { documents } from './documents';
import { drawing } from './drawing';
import { editor } from './editor';
import { exports } from './exports';
import { fields } from './fields';
import { frameChecks } from './frameChecks';
import { items } from './items';
import { lumber } from './lumber';
import { materials } from './materials';
import { outline } from './outline';
import { paywall } from './paywall';
import { plan } from './plan';
import { presets } from './presets';
import { projects } from './projects';
import { settings } from './settings';
import { shapes } from './shapes';
import { stairs } from './stairs';
import { structure } from './structure';
import { suggestions } from './suggestions';
import { surfaceChecks } from './surfaceChecks';
import { tour } from './tour';
import { viewer } from './viewer';

export const es = {
  common,
  fields,
  editor,
  projects,
  shapes,
  settings,
  paywall,
  backup,
  lumber,
  outline,
  presets,
  items,
  materials,
  cost,
  suggestions,
  structure,
  stairs,
  plan,
  drawing,
  tour,
  viewer,
  exports,
  documents,
  checks: { ...frameChecks, ...surfaceChecks },
};
