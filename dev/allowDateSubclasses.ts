// A browser test's fake Date, such as that of Playwright's page.clock, ignores
// new.target. UTCDate would then be a plain Date and calculate in local time.
globalThis.Date = new Proxy(Date, {
  construct: (DateClass, args, newTarget) =>
    Object.setPrototypeOf(
      Reflect.construct(DateClass, args),
      newTarget.prototype,
    ),
});
