export const onBackButton = () => () => {};
