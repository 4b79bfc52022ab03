import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { formatArea } from '../../api/units/formatArea';
import { useDeckModel } from '../../hooks/useDeckModel';
import { useProject } from '../../hooks/useProject';
import { Card } from '../common/Card';
import { FormScreen } from '../common/FormScreen';
import { PlanThumbnail } from '../common/PlanThumbnail';
import { ValueRow } from '../common/ValueRow';
import { ShapeForm } from '../shapes/ShapeForm';

const DRAWING_HEIGHT_RATIO = 0.27;

export function PlanScreen(): ReactElement {
  const { t } = useTranslation();
  const { project } = useProject();
  const { height } = useWindowDimensions();
  const shape = t(`shapes.types.${project.shape.type}`);
  const area = formatArea(useDeckModel().areaMm2, project.units);
  return (
    <FormScreen>
      <Card>
        <PlanThumbnail
          sections={project.sections}
          height={height * DRAWING_HEIGHT_RATIO}
          label={t('shapes.planSummary', { shape, area })}
        />
        <ValueRow label={shape} value={area} />
      </Card>
      <ShapeForm />
    </FormScreen>
  );
}
