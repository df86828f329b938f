/** The name under which app.config.ts declares the widget on both platforms. */
export const WIDGET_NAME = 'UpNext';
export const WIDGET_ROW_COUNT = 4;

export type WidgetScheme = 'light' | 'dark';
export type WidgetColor = Record<WidgetScheme, string>;

export interface WidgetRow {
  url: string;
  title: string;
  /** Empty for a task without a deadline. */
  dueLabel: string;
  dueColor: WidgetColor;
  dotColor: WidgetColor;
  accessibilityLabel: string;
}

/** All that a widget draws, already localized. iOS stores it as a property list, so no value may be null. */
export interface WidgetContent {
  title: string;
  emptyMessage: string;
  isRtl: boolean;
  colors: Record<'background' | 'text' | 'textSecondary' | 'accent', WidgetColor>;
  rows: WidgetRow[];
}

/** The widget shows `content` from `startMs` until the next entry starts. */
export interface WidgetEntry {
  startMs: number;
  content: WidgetContent;
}
