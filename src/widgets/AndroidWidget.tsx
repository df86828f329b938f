// The library calls these components as plain functions, so they can use no hooks and cannot return null.
import type { ReactElement } from 'react';
import { FlexWidget, type HexColor, SvgWidget, TextWidget } from 'react-native-android-widget';

import {
  WIDGET_ROW_COUNT,
  type WidgetColor,
  type WidgetContent,
  type WidgetRow,
  type WidgetScheme,
} from './types';

const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 96 96">
  <rect width="96" height="96" rx="24" fill="#0A7569"/>
  <rect x="17" y="19" width="62" height="13" rx="6.5" fill="#FFFFFF"/>
  <rect x="32" y="38" width="47" height="13" rx="6.5" fill="#A5EEE2"/>
  <path d="M52 68l7.5 7.5L75 61" fill="none" stroke="#FFDB99" stroke-width="8.5" stroke-linecap="round"/>
</svg>`;

interface WidgetProps {
  content: WidgetContent;
  scheme: WidgetScheme;
}

function getColor(color: WidgetColor, scheme: WidgetScheme): HexColor {
  return color[scheme] as HexColor;
}

/** The widget is drawn to a bitmap, which the system does not mirror. */
function orderForDirection({ isRtl }: WidgetContent, children: ReactElement[]): ReactElement[] {
  return isRtl ? [...children].reverse() : children;
}

function Header({ content, scheme }: WidgetProps): ReactElement {
  return (
    <FlexWidget
      style={{ width: 'match_parent', flexDirection: 'row', alignItems: 'center', marginBottom: 4 }}
    >
      {orderForDirection(content, [
        <FlexWidget key="title" style={{ flex: 1, width: 0 }}>
          <TextWidget
            text={content.title}
            maxLines={1}
            truncate="END"
            style={{
              width: 'match_parent',
              textAlign: content.isRtl ? 'right' : 'left',
              fontSize: 17,
              fontFamily: 'BricolageGrotesque_800ExtraBold',
              color: getColor(content.colors.text, scheme),
            }}
          />
        </FlexWidget>,
        <SvgWidget key="logo" svg={LOGO_SVG} style={{ width: 20, height: 20 }} />,
      ])}
    </FlexWidget>
  );
}

function TaskRow({ content, scheme, row }: WidgetProps & { row: WidgetRow }): ReactElement {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: row.url }}
      accessibilityLabel={row.accessibilityLabel}
      style={{ width: 'match_parent', height: 'match_parent', flexDirection: 'row', alignItems: 'center' }}
    >
      {orderForDirection(content, [
        <FlexWidget
          key="dot"
          style={{ width: 7, height: 7, borderRadius: 4, backgroundColor: getColor(row.dotColor, scheme) }}
        />,
        <FlexWidget key="title" style={{ flex: 1, width: 0, paddingHorizontal: 5 }}>
          <TextWidget
            text={row.title}
            maxLines={1}
            truncate="END"
            style={{
              width: 'match_parent',
              textAlign: content.isRtl ? 'right' : 'left',
              fontSize: 13,
              fontWeight: '500',
              color: getColor(content.colors.text, scheme),
            }}
          />
        </FlexWidget>,
        <TextWidget
          key="due"
          text={row.dueLabel}
          maxLines={1}
          style={{ fontSize: 11, color: getColor(row.dueColor, scheme) }}
        />,
      ])}
    </FlexWidget>
  );
}

function EmptyState({ content: { colors, emptyMessage }, scheme }: WidgetProps): ReactElement {
  const checkmarkSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 32 32">
    <path d="M4 17l8 8L28 8" fill="none" stroke="${colors.accent[scheme]}" stroke-width="4.5"/>
  </svg>`;

  return (
    <FlexWidget style={{ flex: 1, width: 'match_parent', alignItems: 'center', justifyContent: 'center' }}>
      <SvgWidget svg={checkmarkSvg} style={{ width: 32, height: 32 }} />
      <TextWidget
        text={emptyMessage}
        style={{ fontSize: 14, textAlign: 'center', color: getColor(colors.textSecondary, scheme) }}
      />
    </FlexWidget>
  );
}

function AndroidWidget({ content, scheme }: WidgetProps): ReactElement {
  // Unused slots keep their height, so a row has the same size with one task as with four.
  const rowSlots = Array.from({ length: WIDGET_ROW_COUNT }, (_, index) => (
    <FlexWidget key={index} style={{ flex: 1, height: 0, width: 'match_parent' }}>
      {content.rows[index] && <TaskRow content={content} scheme={scheme} row={content.rows[index]} />}
    </FlexWidget>
  ));

  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={content.rows.length > 0 ? content.title : content.emptyMessage}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: 14,
        paddingBottom: 10,
        borderRadius: 22,
        backgroundColor: getColor(content.colors.background, scheme),
      }}
    >
      <Header content={content} scheme={scheme} />
      {content.rows.length > 0 ? rowSlots : <EmptyState content={content} scheme={scheme} />}
    </FlexWidget>
  );
}

export function renderAndroidWidget(content: WidgetContent): Record<WidgetScheme, ReactElement> {
  return {
    light: <AndroidWidget content={content} scheme="light" />,
    dark: <AndroidWidget content={content} scheme="dark" />,
  };
}
