/** Runs in the browser. Lists the text and formulas under `root` that overflow, overlap or show raw markup. */
export function findLayoutFaults(root) {
  const TOLERANCE_PX = 1.5;
  const faults = [];
  const describeElement = (element) =>
    element.closest('[aria-label]')?.ariaLabel.slice(0, 40) ?? element.textContent.slice(0, 40);

  if (/[$\\]|\*\*/.test(root.innerText)) faults.push('raw markup');
  if (root.querySelector('path[d*="undefined"], path[d*="NaN"]')) faults.push('missing formula glyph');

  for (const parent of root.querySelectorAll('div, button')) {
    const parentBox = parent.getBoundingClientRect();
    if (parentBox.width === 0 || parent.closest('[aria-hidden="true"]')) continue;
    const scrollsSideways = getComputedStyle(parent).overflowX === 'auto';
    if (parent.dir && parent.scrollWidth > parent.clientWidth + TOLERANCE_PX)
      faults.push(`clipped text: ${describeElement(parent)}`);
    const boxes = [...parent.children]
      .filter(
        (child) =>
          child.tagName !== 'SPAN' && !['absolute', 'fixed'].includes(getComputedStyle(child).position),
      )
      .map((child) => ({ child, box: child.getBoundingClientRect() }))
      .filter(({ box }) => box.width > 0);
    boxes.forEach(({ child, box }, index) => {
      const overhang = Math.max(box.right - parentBox.right, parentBox.left - box.left);
      if (!scrollsSideways && overhang > TOLERANCE_PX) faults.push(`overflow: ${describeElement(child)}`);
      const previous = boxes[index - 1]?.box;
      if (!previous) return;
      const sharedWidth = Math.min(box.right, previous.right) - Math.max(box.left, previous.left);
      const sharedHeight = Math.min(box.bottom, previous.bottom) - Math.max(box.top, previous.top);
      if (Math.min(sharedWidth, sharedHeight) > TOLERANCE_PX)
        faults.push(`overlap: ${describeElement(child)}`);
    });
  }
  return faults;
}
