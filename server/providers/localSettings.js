/** A number that Australia's communications regulator reserves for fiction. */
export const FICTIONAL_RELAY_NUMBER = '+61255500142';
