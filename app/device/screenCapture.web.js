/** A page can neither block nor notice a screenshot. */
export const guardScreen = () => () => {};
