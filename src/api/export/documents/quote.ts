import { groupBy } from '../../collections';
import { drawDeckPlan } from '../../drawing/deckPlan';
import type { Estimate } from '../../estimate/estimate';
import { describeProduct } from '../../estimate/labels';
import type { MemberType } from '../../model/member';
import { getProductId, type StockProduct } from '../../pricing/stockProduct';
import type { PrintJob } from '../../services';
import { formatMoney, type Currency } from '../../units/formatMoney';
import { listColumnTitles } from '../columnTitles';
import { createIsometricFigure } from '../isometric/isometricFigure';
import {
  addSpaceBefore,
  createHeading,
  createPanel,
  createText,
  divideColumn,
  GAP_PT,
  GUTTER_PT,
  joinBlocks,
  PDF_FONTS,
  stackBlocks,
  type PageBlock,
  type PageColumn,
} from '../pdf/blocks';
import { createFittedFigure } from '../pdf/figure';
import { renderRule } from '../pdf/svg';
import { createFactTable, createTable, type Fact } from '../pdf/table';
import { createFailureList } from './checkTables';
import type { DocumentContext } from './documentContext';
import { joinPhrases } from './phrases';
import { renderReport, type ReportLayout } from './report';
import { listConcreteFacts, listFrameFacts, listSurfaceFacts } from './specifications';

/** All that the client is told of the estimate: no quantity, and no amount but the total. */
interface Offer {
  totalCents: number;
  currency: Currency;
  materials: { product: StockProduct; memberTypes: MemberType[] }[];
  /** The names of the extra lines that the total covers. */
  extraLabels: string[];
}

/** Of a page's height. */
const MIN_ISOMETRIC_SHARE = 0.25;
const MIN_PLAN_SHARE = 0.33;
const SEPARATE_PLAN_SHARE = 0.75;
const SIGNATURE_SPACE_PT = 34;

export function createOffer({ cost, cutList }: Estimate): Offer {
  const rowsByProduct = groupBy(
    cutList.flatMap(({ rows }) => rows),
    ({ product }) => getProductId(product),
  );
  return {
    totalCents: cost.totalCents,
    currency: cost.currency,
    materials: [...rowsByProduct.values()].map((rows) => ({
      product: rows[0].product,
      memberTypes: [...new Set(rows.map(({ memberType }) => memberType))],
    })),
    extraLabels: cost.extraLines.map(({ label }) => label),
  };
}

function createTotalPanel({ t }: DocumentContext, column: PageColumn, total: string): PageBlock {
  return addSpaceBefore(
    createPanel(column, 'softFill', 2 * GAP_PT, (inner) => {
      const half = divideColumn(inner, 2);
      return joinBlocks(half, [
        createHeading(half, t('documents.quote.total'), t('documents.quote.totalNote')),
        createText(half, total, { ...PDF_FONTS.display, color: 'primary', anchor: 'end' }),
      ]);
    }),
  );
}

function createMaterialList(
  { project, t }: DocumentContext,
  column: PageColumn,
  { materials }: Offer,
): PageBlock[] {
  const rows = materials.map(({ product, memberTypes }) => ({
    cells: [
      describeProduct(product, t, project.units),
      joinPhrases(memberTypes.map((type) => t(`lumber.members.${type}`))),
    ],
  }));
  return [
    createHeading(column, t('cost.materials'), t('documents.quote.materialsNote')),
    ...createTable(column, { titles: listColumnTitles(t, ['material', 'use']), rows }),
  ];
}

function createAcceptance(
  { project, business, t }: DocumentContext,
  column: PageColumn,
  total: string,
): PageBlock {
  const half = divideColumn(column, 2);
  function createSignatureLine(role: string, name: string): PageBlock {
    const rule = renderRule(SIGNATURE_SPACE_PT, half.widthPt, { stroke: 'text' }, half.palette);
    const caption = createText(half, role, PDF_FONTS.note);
    const date = createText(half, t('documents.date'), { ...PDF_FONTS.note, anchor: 'end' });
    return stackBlocks([
      { svg: rule, heightPt: SIGNATURE_SPACE_PT + GAP_PT / 2 },
      { ...caption, svg: caption.svg + date.svg },
      createText(half, name),
    ]);
  }
  return stackBlocks([
    createHeading(column, t('documents.quote.acceptance')),
    createText(column, t('documents.quote.acceptanceText', { total })),
    joinBlocks(half, [
      createSignatureLine(t('documents.quote.clientSignature'), project.clientName),
      createSignatureLine(t('documents.quote.contractorSignature'), business.companyName),
    ]),
  ]);
}

function getFreeHeightPt(pageHeightPt: number, blocks: readonly PageBlock[]): number {
  return Math.floor(pageHeightPt - stackBlocks(blocks).heightPt - GUTTER_PT);
}

/** The 3D view takes the room that the total and the scope leave on the first page. */
function createOpeningBlocks(
  context: DocumentContext,
  page: ReportLayout,
  offer: Offer,
  total: string,
): PageBlock[] {
  const { t } = context;
  const blocks = [
    createTotalPanel(context, page, total),
    ...createFactTable(page, t('documents.quote.scope'), [
      ...listSurfaceFacts(context),
      ...listFrameFacts(context),
      ...listConcreteFacts(context),
      ...offer.extraLabels.map((label): Fact => [t('documents.quote.alsoIncluded'), label]),
    ]),
  ];
  const heightPt = Math.max(
    getFreeHeightPt(page.firstHeightPt, blocks),
    MIN_ISOMETRIC_SHARE * page.firstHeightPt,
  );
  return [createIsometricFigure(page, context, heightPt), ...blocks];
}

/** The plan takes the room that is left on the page that the client signs, unless that is too little. */
function createClosingBlocks(
  context: DocumentContext,
  page: ReportLayout,
  offer: Offer,
  total: string,
): PageBlock[] {
  const blocks = [
    ...createMaterialList(context, page, offer),
    ...createFailureList(context, page),
    createAcceptance(context, page, total),
  ];
  const closing = stackBlocks(blocks);
  const freePt = getFreeHeightPt(page.heightPt, blocks);
  const planHeightPt =
    freePt >= MIN_PLAN_SHARE * page.heightPt ? freePt : SEPARATE_PLAN_SHARE * page.heightPt;
  return [
    createFittedFigure(page, drawDeckPlan(context), context.project.units, planHeightPt),
    ...(closing.heightPt <= page.heightPt ? [closing] : blocks),
  ];
}

export function renderQuote(context: DocumentContext, offer: Offer): PrintJob {
  const { t } = context;
  const total = formatMoney(offer.totalCents, offer.currency);
  return renderReport(context, t('documents.quote.title'), (page) => [
    ...createOpeningBlocks(context, page, offer, total),
    ...createClosingBlocks(context, page, offer, total),
  ]);
}
