/** Input that the rules do not allow. The message is written for the user and names the cause. */
export default class Refusal extends Error {}
