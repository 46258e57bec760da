/** What the user is told when a save resolves to "writeFailed". */
export const SAVE_FAILURE_MESSAGE =
  "Couldn't save. Check that your phone has free space, then try again.";
