/** A phone runs the app once, so nothing else writes to its storage. */
export const onOtherTabWrite = (_listener: (key: string) => void) => () => {};
