import type { ReactElement } from 'react';
import { FlexWidget, SvgWidget, TextWidget } from 'react-native-android-widget';

import { renderAndroidWidget } from '@/widgets/AndroidWidget';
import type { WidgetContent } from '@/widgets/types';

interface PrimitiveProps {
  style?: Record<string, string | number>;
  children?: unknown;
  text?: string;
  svg?: string;
}

function getCssValue(name: string, value: string | number): string {
  if (value === 'match_parent') return '100%';
  return typeof value === 'number' && name !== 'flex' ? `${value}px` : String(value);
}

function createDomNode({ type, props }: ReactElement): HTMLElement {
  const isPrimitive = type === FlexWidget || type === TextWidget || type === SvgWidget;
  if (!isPrimitive) return createDomNode((type as (props: unknown) => ReactElement)(props));

  const { style = {}, children, text, svg } = props as PrimitiveProps;
  const node = document.createElement('div');
  node.style.cssText =
    type === TextWidget
      ? 'flex: none; overflow: hidden; white-space: nowrap; text-overflow: ellipsis'
      : 'flex: none; display: flex; flex-direction: column; box-sizing: border-box';
  for (const [name, value] of Object.entries(style)) {
    Object.assign(node.style, { [name.replace('Horizontal', 'Inline')]: getCssValue(name, value) });
  }
  if (svg) node.innerHTML = svg;
  node.append(text ?? '', ...([children].flat(2).filter(Boolean) as ReactElement[]).map(createDomNode));
  return node;
}

/** Draws the Android widget's element tree with CSS, which approximates the native layout. A tap closes it. */
export function showWidgetPreview(content: WidgetContent): void {
  const overlay = document.createElement('div');
  overlay.style.cssText = `position: fixed; inset: 0; display: grid; grid: 170px / 170px 170px; gap: 16px;
    justify-content: center; padding-top: 90px; background: #5E8B9A; font-family: sans-serif`;
  overlay.append(...Object.values(renderAndroidWidget(content)).map(createDomNode));
  overlay.addEventListener('click', () => overlay.remove());
  document.body.append(overlay);
}
