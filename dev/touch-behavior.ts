/**
 * A browser clicks whatever is under a finger when it lifts, such as the menu that its long press has just opened.
 * A phone sends the whole touch to the view on which it began.
 */
function suppressClickThrough(event: TouchEvent): void {
  if (event.cancelable && event.target instanceof Element && event.target.closest("[inert]")) event.preventDefault();
}

/** A phone composites every view, so moving one repaints nothing. A browser does that only on request. */
function promoteHeldItem({ type, target }: PointerEvent): void {
  if (!(target instanceof HTMLElement) || target.parentElement?.dataset.testid !== "board-page") return;
  target.style.willChange = type === "pointerdown" ? "transform" : "";
}

/** Makes the browser treat touches as a phone does. */
export function installTouchBehavior(): void {
  document.addEventListener("touchend", suppressClickThrough);
  document.addEventListener("pointerdown", promoteHeldItem);
  document.addEventListener("lostpointercapture", promoteHeldItem);
}
