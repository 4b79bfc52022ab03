import fc from 'fast-check';
import {
  createExportOptions,
  createExportSource,
} from '../../../../test/support/createExportSource';
import { createTestProject } from '../../../../test/support/createTestProject';
import { listSvgTexts } from '../../../../test/support/listSvgTexts';
import { outlineArbitrary } from '../../../../test/support/outlineArbitrary';
import { listMarkedFootings } from '../../drawing/siteLayout';
import { buildEstimate } from '../../estimate/buildEstimate';
import { buildDeckModel } from '../../model/buildDeckModel';
import { formatMoney } from '../../units/formatMoney';
import { buildExport } from '../buildExport';
import { PAPERS, PDF_KINDS } from '../exportOptions';

const WORKED_TAKE_OFF = createTestProject({ heightIn: 60, stairEdgeIndex: 2 });
const FAILING_DECK = createTestProject({
  joistSize: '2x6',
  joistSpacingIn: 24,
  footingDiameterIn: 8,
  cantileverIn: 48,
});

async function renderHtml(kind, project, changes = {}) {
  const { printJob } = await buildExport(
    createExportSource(project),
    createExportOptions(kind, changes),
  );
  return printJob.html;
}

async function renderPages(kind, project) {
  const html = await renderHtml(kind, project);
  return html
    .split('<svg')
    .slice(1)
    .map((page) => listSvgTexts(page).join(' '));
}

async function renderAllText(kind, project) {
  return (await renderPages(kind, project)).join(' ');
}

describe('prices', () => {
  const project = {
    ...WORKED_TAKE_OFF,
    priceList: { ...WORKED_TAKE_OFF.priceList, marginPercent: 20, salesTaxPercent: 7 },
    extraLines: [{ id: 'permit', label: 'City permit', amountCents: 25_000 }],
  };

  test('the quote’s only amount is the total', async () => {
    const { cost } = await buildEstimate(project, buildDeckModel(project));
    const text = await renderAllText('quote', project);

    expect(new Set(text.match(/\$[\d,]+\.\d\d|\d+%/g))).toEqual(
      new Set([formatMoney(cost.totalCents, 'USD')]),
    );
  });

  test('two quotes with one total are identical, whatever their cost and margin', async () => {
    const { cost } = await buildEstimate(project, buildDeckModel(project));
    const [permit] = project.extraLines;
    const projectAtCost = {
      ...project,
      priceList: { ...project.priceList, marginPercent: 0 },
      extraLines: [{ ...permit, amountCents: permit.amountCents + cost.marginCents }],
    };

    expect(await renderHtml('quote', projectAtCost)).toBe(await renderHtml('quote', project));
  });

  test.each(['permit', 'jobSite'])('the %s document has no amount', async (kind) => {
    expect(await renderHtml(kind, project)).not.toContain('$');
  });

  test('the cost breakdown shows how the total is reached', async () => {
    expect(await renderAllText('cost', project)).toMatch(
      /Labor 192\.00 ft² × \$18\.00 \$3,456\.00 City permit \$250\.00 Subtotal \S+ Margin \(added to cost\) 20%/,
    );
  });
});

describe.each(PDF_KINDS)('the %s document', (kind) => {
  test('summarizes at most three kinds of failure on every page', async () => {
    for (const page of await renderPages(kind, FAILING_DECK))
      expect(page).toMatch(/\d checks fail: [^,]+, [^,]+, [^,]+, and others\./);
  });

  test('explains each failure once', async () => {
    expect((await renderAllText(kind, FAILING_DECK)).match(/A footing carries/g)).toHaveLength(1);
  });

  test('is only black and white in ink-saving', async () => {
    const html = await renderHtml(kind, FAILING_DECK, { isInkSaving: true });

    expect(html.match(/(fill|stroke)="(?!#000"|#fff"|none")[^"]+/g)).toBeNull();
  });

  test('keeps markup in a name as text', async () => {
    const name = '<!-- & <b>';
    const html = await renderHtml(kind, {
      ...WORKED_TAKE_OFF,
      name,
      clientName: name,
      siteAddress: name,
    });

    expect(html).toContain('&lt;!-- &amp; &lt;b&gt;');
    expect(html).not.toContain('<!--');
  });
});

test.each([
  ['the first footing', 'F1 12" 120" 120 5/8" 216 5/16"'],
  ['the middle footing', 'F2 96" 120" 153 11/16" 153 11/16"'],
  ['the last footing', 'F3 180" 120" 216 5/16" 120 5/8"'],
  ['the frame diagonal', 'Frame diagonal, A to C3: 240"'],
  ['the first joist marks', 'From corner C1 3/4" (J1) 16" (J1) 32" (J1)'],
  ['the last joist marks', '176" (J1) 191 1/4" (J1)'],
  ['the landing’s position', `landing starts 4'-11 1/8" out from the frame`],
  ['the top step', '8 60" 70" Deck'],
])('the worked take-off’s job-site pack gives %s', async (_, expected) => {
  expect(await renderAllText('jobSite', WORKED_TAKE_OFF)).toContain(expected);
});

test.each([
  ['railings', 'Railing on both sides · Handrail'],
  ['footings', 'Stair 1: Footings 2 concrete footings'],
  ['landing', 'Stair 1: Landing Concrete landing'],
])('the quote’s scope includes the stair’s %s', async (_, expected) => {
  expect(await renderAllText('quote', WORKED_TAKE_OFF)).toContain(expected);
});

test.each([
  ['shared by all levels names none', 'Joists 2x8 joists at 16"'],
  ['that differs names its level', `Height, level\u00a02 2'-3" above grade`],
])('a fact %s', async (_, expected) => {
  const project = createTestProject({ shapeType: 'multi_level' });

  expect(await renderAllText('quote', project)).toContain(expected);
});

test('the job-site pack lists warnings', async () => {
  expect(await renderAllText('jobSite', createTestProject({ heightIn: 12 }))).toMatch(
    /Warnings .*Ground clearance/,
  );
});

test('a deck too large for its labels still lists every footing and part', async () => {
  const project = createTestProject({
    outlineFt: [
      [0, 0],
      [90, 0],
      [90, 70],
      [0, 70],
    ],
  });
  const model = buildDeckModel(project);
  const texts = new Set(listSvgTexts(await renderHtml('jobSite', project)));

  expect(
    [...listMarkedFootings(model), ...model.members].filter(({ mark }) => !texts.has(mark)),
  ).toEqual([]);
});

test('any outline’s documents have no missing value', async () => {
  await fc.assert(
    fc.asyncProperty(
      outlineArbitrary,
      fc.constantFrom('permit', 'jobSite'),
      fc.constantFrom(...PAPERS),
      async (options, kind, paper) => {
        const html = await renderHtml(kind, createTestProject(options), { paper });
        expect(html.match(/NaN|Infinity|undefined|\{\{/)?.[0]).toBeUndefined();
      },
    ),
    { seed: 9, numRuns: 12 },
  );
});
