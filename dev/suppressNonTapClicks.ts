const MAX_TAP_DISTANCE = 15;

/**
 * A phone presses a control only if the touch began on it and was not a drag. A browser also sends
 * a click after a mouse drag, and to a sheet that opened under a long press.
 */
export function suppressNonTapClicks(): void {
  let downEvent: PointerEvent | undefined;
  let isTap = true;

  function handlePointerUp({ x, y }: PointerEvent): void {
    if (!downEvent) return;
    const dialog = document.elementFromPoint(x, y)?.closest('[role="dialog"]');
    const isInNewDialog = dialog && !dialog.contains(downEvent.target as Node);
    isTap = !isInNewDialog && Math.hypot(x - downEvent.x, y - downEvent.y) <= MAX_TAP_DISTANCE;
  }

  function handleClick(event: MouseEvent): void {
    // A click from the keyboard has a `detail` of 0.
    if (!isTap && event.detail > 0) event.stopPropagation();
  }

  window.addEventListener('pointerdown', (event) => (downEvent = event), true);
  window.addEventListener('pointerup', handlePointerUp, true);
  window.addEventListener('click', handleClick, true);
}
