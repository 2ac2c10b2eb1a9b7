export const FREE_SPACE_ADVICE = "Check that your phone has free space, then try again.";
