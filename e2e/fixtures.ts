import { test as base, expect } from '@playwright/test';

/** Every test fails on an uncaught error, and on a request that leaves this computer. */
export const test = base.extend({
  async context({ context }, runTest) {
    const faults = [];
    context.on('weberror', webError => faults.push(webError.error().stack));
    context.on('request', request => {
      const { protocol, hostname } = new URL(request.url());
      if (protocol.startsWith('http') && hostname !== '127.0.0.1') faults.push(request.url());
    });
    await runTest(context);
    expect(faults).toEqual([]);
  },
});

export { expect };
