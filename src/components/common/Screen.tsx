import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { ScreenHeader } from './ScreenHeader';

interface ScreenProps {
  title: string;
  children: ReactNode;
}

/** A pushed screen: a header with a back button, and content clear of the system bars. */
export function Screen({ title, children }: ScreenProps): ReactElement {
  return (
    <SafeAreaView edges={['left', 'right', 'bottom']} style={styles.screen}>
      <ScreenHeader>
        <AppText variant="heading" role="heading" numberOfLines={1}>
          {title}
        </AppText>
      </ScreenHeader>
      {children}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
