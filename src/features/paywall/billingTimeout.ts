/** How long Paywall shows a spinner before it offers a retry. */
export const BILLING_TIMEOUT_MS = 15_000;
