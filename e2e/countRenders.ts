/**
 * Counts renders of components, including the libraries', in `window.renderCount`. Call it before
 * the app opens. It uses the hook through which React reports each commit to its DevTools.
 */
export function installRenderCounter(page) {
  return page.addInitScript(() => {
    const PERFORMED_WORK_FLAG = 1;

    function countRenders(fiber) {
      let subtreeRenderCount = fiber.flags & PERFORMED_WORK_FLAG;
      if (fiber.child === fiber.alternate?.child) return subtreeRenderCount;
      for (let child = fiber.child; child; child = child.sibling)
        subtreeRenderCount += countRenders(child);
      return subtreeRenderCount;
    }

    window.renderCount = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      renderers: new Map(),
      inject: () => 1,
      onCommitFiberRoot(_rendererId, root) {
        window.renderCount += countRenders(root.current);
      },
    };
  });
}
