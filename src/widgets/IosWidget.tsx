import {
  Capsule,
  Circle,
  HStack,
  Image,
  Link,
  RoundedRectangle,
  Spacer,
  Text,
  VStack,
  ZStack,
} from '@expo/ui/swift-ui';
import {
  accessibilityHidden,
  accessibilityLabel,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  padding,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { WidgetContent } from './types';

interface IosWidgetProps extends WidgetContent {
  /** SwiftUI mirrors the layout by the device's language, which can differ from the app's. */
  isSystemRtl: boolean;
}

/**
 * The "widget" directive compiles this function to a string that the widget extension evaluates. It can use only
 * its parameters and the @expo/ui imports, under their own names. `content` is empty in the system's placeholder.
 */
export function IosWidget(
  content: IosWidgetProps | Record<string, never>,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';
  const { title, emptyMessage, colors, rows, isRtl, isSystemRtl } = content;
  if (!rows) return <Spacer modifiers={[containerBackground('clear', 'widget')]} />;
  const scheme = environment.colorScheme ?? 'light';
  const orderForDirection = (children: ReactElement[]): ReactElement[] =>
    isRtl === isSystemRtl ? children : children.reverse();

  const logo = (
    <ZStack key="logo" modifiers={[frame({ width: 20, height: 20 }), accessibilityHidden()]}>
      <RoundedRectangle cornerRadius={5} modifiers={[foregroundStyle('#0A7569')]} />
      <VStack alignment={isSystemRtl ? 'leading' : 'trailing'} spacing={1.5}>
        <Capsule modifiers={[foregroundStyle('#FFFFFF'), frame({ width: 13, height: 2.7 })]} />
        <Capsule modifiers={[foregroundStyle('#A5EEE2'), frame({ width: 10, height: 2.7 })]} />
        <Image systemName="checkmark" size={5} color="#FFDB99" />
      </VStack>
    </ZStack>
  );

  const taskRows = rows.map((row) => (
    <Link key={row.url} destination={row.url} modifiers={[accessibilityLabel(row.accessibilityLabel)]}>
      <HStack spacing={5} modifiers={[frame({ maxHeight: 28 })]}>
        {orderForDirection([
          <Circle
            key="dot"
            modifiers={[foregroundStyle(row.dotColor[scheme]), frame({ width: 7, height: 7 })]}
          />,
          <Text
            key="title"
            modifiers={[
              font({ size: 13, weight: 'medium' }),
              foregroundStyle(colors.text[scheme]),
              lineLimit(1),
            ]}
          >
            {row.title}
          </Text>,
          <Spacer key="spacer" minLength={0} />,
          <Text
            key="due"
            modifiers={[
              font({ size: 11 }),
              foregroundStyle(row.dueColor[scheme]),
              lineLimit(1),
              layoutPriority(1),
            ]}
          >
            {row.dueLabel}
          </Text>,
        ])}
      </HStack>
    </Link>
  ));

  const emptyState = (
    <VStack spacing={6}>
      <Spacer />
      <Image systemName="checkmark" size={28} color={colors.accent[scheme]} />
      <Text modifiers={[font({ size: 14 }), foregroundStyle(colors.textSecondary[scheme])]}>
        {emptyMessage}
      </Text>
      <Spacer />
    </VStack>
  );

  const rootModifiers = [
    padding({ horizontal: 14, top: 14, bottom: 10 }),
    containerBackground(colors.background[scheme], 'widget'),
  ];
  // Before iOS 17 a small widget has one tap target and ignores links.
  if (rows[0]) rootModifiers.push(widgetURL(rows[0].url));

  return (
    <VStack spacing={0} modifiers={rootModifiers}>
      <HStack modifiers={[padding({ bottom: 6 })]}>
        {orderForDirection([
          <Text
            key="title"
            modifiers={[
              font({ size: 17, weight: 'heavy' }),
              foregroundStyle(colors.text[scheme]),
              lineLimit(1),
            ]}
          >
            {title}
          </Text>,
          <Spacer key="spacer" minLength={0} />,
          logo,
        ])}
      </HStack>
      <VStack spacing={0} modifiers={[layoutPriority(1)]}>
        {rows.length > 0 ? taskRows : emptyState}
      </VStack>
      <Spacer minLength={0} />
    </VStack>
  );
}
