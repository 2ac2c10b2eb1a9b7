/** What a sync `status` means for the user, and what to do about it, on this phone. */
export const healthAdvice = (status, { name, whereToAllow }) =>
  ({
    unasked: `Read sleep, steps, heart rate, HRV and weight from ${name}.`,
    on: `You choose what is read. ${whereToAllow}`,
    denied: `${whereToAllow} You can also add records by hand.`,
    needsInstall: `${name} has to be installed or updated first. You can also add records by hand.`,
    absent: `This phone has no ${name}. You can add records by hand.`,
    empty: `Check that Daykeel may read your data. ${whereToAllow}`,
    failed: `${name} could not be read just now. Nothing has been changed.`,
  })[status];
