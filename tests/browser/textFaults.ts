/** Runs in the page. Names each text that is cut off, leaves the screen or lies over another. */
export function textFaults(): string[] {
  const SLACK = 1.5;
  const root = [...document.querySelectorAll('[aria-modal="true"]')].pop() ?? document.body;
  const faults = new Set<string>();
  const lines: { text: string; box: DOMRect; owner: Element; scroller?: Element }[] = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);

  while (walker.nextNode()) {
    const owner = walker.currentNode.parentElement!;
    const text = walker.currentNode.textContent!.trim();
    // Icons are glyphs of the private use area.
    if (!/[^\uE000-\uF8FF]/.test(text) || !owner.checkVisibility({ visibilityProperty: true })) continue;

    const ancestors: Element[] = [];
    for (let at: Element | null = owner; at; at = at.parentElement) ancestors.push(at);
    // A tab that is not the current one lies behind it, as large as the screen.
    if (ancestors.some((at) => at.ariaHidden === 'true' && at.clientWidth === innerWidth)) continue;
    const scroller = ancestors.find((at) => /auto|scroll/.test(getComputedStyle(at).overflow));
    const inStrip = scroller && getComputedStyle(scroller).overflowX !== 'hidden';
    const clippers = ancestors
      .slice(0, scroller && ancestors.indexOf(scroller))
      .filter((at) => getComputedStyle(at).overflow !== 'visible')
      .map((at) => at.getBoundingClientRect());

    const range = document.createRange();
    range.selectNodeContents(walker.currentNode);
    for (const { x, y, width, height } of range.getClientRects()) {
      // A line's box is taller than its letters.
      const box = new DOMRect(x + SLACK, y + height * 0.2, width - 2 * SLACK, height * 0.6);
      if (box.width <= 0) continue;
      if (!inStrip && (box.left < 0 || box.right > innerWidth)) faults.add(`off the screen: ${text}`);
      if (
        clippers.some(
          (c) => box.left < c.left || box.right > c.right || box.top < c.top || box.bottom > c.bottom,
        )
      )
        faults.add(`clipped: ${text}`);
      for (const other of lines) {
        const meets =
          box.left < other.box.right &&
          other.box.left < box.right &&
          box.top < other.box.bottom &&
          other.box.top < box.bottom;
        if (meets && other.scroller === scroller && other.owner !== owner)
          faults.add(`overlap: ${other.text} / ${text}`);
      }
      lines.push({ text, box, owner, scroller });
    }
  }
  return lines.length === 0 ? ['no text was found'] : [...faults];
}
