import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { TintedHeader } from '@/components/TintedHeader';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { spacing } from '@/theme';

// In a shorter window, at the default text size, a fixed footer would cover most of the content.
const MIN_HEIGHT_FOR_FIXED_FOOTER = 660;

interface PaywallPageProps {
  header: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

export function PaywallPage({ header, footer, children }: PaywallPageProps): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const paddingBottom = useBottomPadding();
  const isFooterFixed = height / fontScale >= MIN_HEIGHT_FOR_FIXED_FOOTER;
  const footerView = <View style={[styles.footer, { paddingBottom }]}>{footer}</View>;

  return (
    <>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <TintedHeader>{header}</TintedHeader>
        <View style={styles.body}>{children}</View>
        {!isFooterFixed && footerView}
      </ScrollView>
      {isFooterFixed && footerView}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  body: {
    flexGrow: 1,
    gap: spacing.lg,
    padding: spacing.xl,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
  footer: { paddingHorizontal: spacing.xl, paddingTop: spacing.sm },
});
