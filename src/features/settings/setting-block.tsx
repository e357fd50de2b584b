import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '../../ui/list-row';
import { SPACING } from '../../ui/theme';

interface SettingBlockProps {
  leading: ReactNode;
  title: string;
  subtitle: string;
  children: ReactNode;
}

/** A row of a ListCard with its controls below it. */
export function SettingBlock({ children, ...rowProps }: SettingBlockProps): ReactElement {
  return (
    <>
      <ListRow {...rowProps} />
      <View style={styles.controls}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
