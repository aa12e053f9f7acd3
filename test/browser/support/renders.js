/** Counts React's renders through the hook that its developer tools use. Runs before the app. */
export function watchRenders() {
  const DID_RENDER = 1;
  window.renders = { zoomChip: 0, elsewhere: 0 };

  const firstElement = (fiber) =>
    fiber && (fiber.stateNode instanceof Element ? fiber.stateNode : firstElement(fiber.child));
  const firstControl = (fiber, element = firstElement(fiber)) =>
    element?.ariaLabel ? element : element?.querySelector('[aria-label]');

  function count(fiber) {
    if (fiber.flags & DID_RENDER) {
      const inChip = /^(Zoom|Fit)/.test(firstControl(fiber)?.ariaLabel);
      window.renders[inChip ? 'zoomChip' : 'elsewhere'] += 1;
    } else if (fiber.child !== fiber.alternate?.child) {
      for (let child = fiber.child; child; child = child.sibling) count(child);
    }
  }

  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (_renderer, root) => count(root.current),
  };
}

/** The renders since the last call. */
export const takeRenders = (page) =>
  page.evaluate(async () => {
    for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
    const { renders } = window;
    window.renders = { zoomChip: 0, elsewhere: 0 };
    return renders;
  });
