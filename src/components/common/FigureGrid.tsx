import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { FieldRow } from './FieldRow';

interface FigureGridProps {
  figures: readonly { label: string; value: string }[];
}

/** A card's main results in large type, two to a row. */
export function FigureGrid({ figures }: FigureGridProps): ReactElement {
  return (
    <FieldRow>
      {figures.map(({ label, value }) => (
        <View key={label} accessible role="group" aria-label={`${label}: ${value}`}>
          <AppText variant="title">{value}</AppText>
          <AppText variant="label" color="textSecondary">
            {label}
          </AppText>
        </View>
      ))}
    </FieldRow>
  );
}
