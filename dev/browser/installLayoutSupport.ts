/**
 * A phone fires `onLayout` when a view moves, and a browser only when it resizes. Dragging needs each row's
 * position, so before every touch this observer also reports the elements that moved.
 */
class LayoutObserver extends ResizeObserver {
  private readonly offsetsByElement = new Map<HTMLElement, number | undefined>();

  constructor(callback: ResizeObserverCallback) {
    super(callback);
    document.addEventListener('pointerdown', () => this.reportMovedElements());
  }

  override observe(element: HTMLElement): void {
    this.offsetsByElement.set(element, undefined);
    super.observe(element);
  }

  override unobserve(element: HTMLElement): void {
    this.offsetsByElement.delete(element);
    super.unobserve(element);
  }

  private reportMovedElements(): void {
    for (const [element, offset] of this.offsetsByElement) {
      if (element.offsetTop === offset) continue;
      this.offsetsByElement.set(element, element.offsetTop);
      // A new observation always starts with a report.
      super.unobserve(element);
      super.observe(element);
    }
  }
}

export function installLayoutSupport(): void {
  window.ResizeObserver = LayoutObserver;
}
