import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { groupBy } from '../../api/collections';
import { describeItem, describeProduct } from '../../api/estimate/labels';
import { PRICED_PRODUCTS } from '../../api/pricing/defaultPrices';
import {
  getHardwareKey,
  HARDWARE_ITEMS,
  HARDWARE_PACKAGING,
} from '../../api/pricing/hardwareItems';
import { useDefaultPrices } from '../../hooks/usePriceList';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Collapsible } from '../common/Collapsible';
import { FormScreen } from '../common/FormScreen';
import { ExpandableCard } from './ExpandableCard';
import { ItemPriceField } from './ItemPriceField';
import { ProductPriceFields } from './ProductPriceFields';
import { RateFields } from './RateFields';
import { UnitPricesSection } from './UnitPricesSection';
import { YardCard } from './YardCard';

const PRODUCT_GROUPS = [...groupBy(PRICED_PRODUCTS, ({ material }) => material)];
const HARDWARE_GROUPS = [
  ...groupBy(HARDWARE_ITEMS, ({ name }) => HARDWARE_PACKAGING[name].category),
];

export function DefaultPricesScreen(): ReactElement {
  const { t } = useTranslation();
  const editor = useDefaultPrices();
  return (
    <FormScreen>
      <AppText color="textSecondary">{t('cost.defaults.note')}</AppText>
      <Card title={t('cost.defaults.rates')}>
        <RateFields editor={editor} />
      </Card>
      <UnitPricesSection>
        {PRODUCT_GROUPS.map(([material, products]) => (
          <ExpandableCard
            key={material}
            title={t(
              material === 'pt_pine' ? 'cost.defaults.treated' : `lumber.material.${material}`,
            )}
          >
            {products.map((product) => (
              <Collapsible key={product.size} title={describeProduct(product, t, editor.units)}>
                <ProductPriceFields editor={editor} product={product} />
              </Collapsible>
            ))}
          </ExpandableCard>
        ))}
        {HARDWARE_GROUPS.map(([category, items]) => (
          <ExpandableCard key={category} title={t(`items.category.${category}`)}>
            {items.map((item) => (
              <ItemPriceField
                key={getHardwareKey(item)}
                editor={editor}
                item={item}
                label={describeItem(item, t, editor.units)}
              />
            ))}
          </ExpandableCard>
        ))}
      </UnitPricesSection>
      <YardCard editor={editor} />
    </FormScreen>
  );
}
