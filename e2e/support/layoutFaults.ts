/**
 * Lists text that leaves the window or its box, words broken across lines, and
 * controls that are too small or out of reach. It runs in the browser, so it
 * can use nothing from outside its body.
 */
export function listLayoutFaults(
  body: HTMLElement,
  allowsBrokenWords = false,
): string[] {
  const MIN_TOUCH_SIZE = 48;
  const TOLERANCE = 1;
  const SOFT_HYPHEN = "\u00ad";
  const CONTROLS =
    "input, [role=button], [role=tab], [role=switch], [role=radio], [role=checkbox], [role=slider]";
  const root = body.querySelector("[aria-modal]") ?? body;
  const faults: string[] = [];

  function isInScrollView(element: Element | null): boolean {
    return (
      element !== null &&
      (getComputedStyle(element).overflowY === "auto" ||
        isInScrollView(element.parentElement))
    );
  }

  function findBox(element: Element): Element {
    const isInline = getComputedStyle(element).display === "inline";
    return isInline ? findBox(element.parentElement!) : element;
  }

  function checkControl(control: Element): void {
    const { width, height, top, right, bottom, left } =
      control.getBoundingClientRect();
    const name = control.ariaLabel ?? control.textContent;
    if (Math.min(width, height) < MIN_TOUCH_SIZE - TOLERANCE) {
      faults.push(`Control "${name}" measures ${width} × ${height}`);
    }
    const isOutsideVertically =
      !isInScrollView(control) &&
      (top < 0 || bottom > window.innerHeight + TOLERANCE);
    if (
      isOutsideVertically ||
      left < 0 ||
      right > window.innerWidth + TOLERANCE
    ) {
      faults.push(`Control "${name}" is outside the window`);
    }
  }

  function checkText(node: Node): void {
    const text = node.textContent!;
    const range = document.createRange();
    const box = findBox(node.parentElement!).getBoundingClientRect();
    for (const { 0: word, index } of text.matchAll(
      /[\p{Script=Latin}\d:.,]+|[^\s\u00ad]/gu,
    )) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const { left, right, bottom, height } = range.getBoundingClientRect();
      if (
        range.getClientRects().length > 1 &&
        !allowsBrokenWords &&
        text[index - 1] !== SOFT_HYPHEN
      ) {
        faults.push(`Word "${word}" is broken across lines`);
      } else if (
        left < 0 ||
        right > Math.min(box.right, window.innerWidth) + TOLERANCE ||
        bottom - height / 2 > box.bottom
      ) {
        faults.push(`Text "${text}" overflows`);
      }
    }
  }

  [...root.querySelectorAll(CONTROLS)]
    .filter((control) => control.checkVisibility())
    .forEach(checkControl);
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    if (walker.currentNode.parentElement!.checkVisibility()) {
      checkText(walker.currentNode);
    }
  }
  return [...new Set(faults)];
}
