/** The user-facing message for a save that resolves to "writeFailed". */
export const SAVE_FAILURE_MESSAGE =
  "Couldn't save. Check that your phone has free space, then try again.";
