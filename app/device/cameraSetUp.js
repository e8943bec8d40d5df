/** Whether there is a camera to ask for. A phone tells of none only when it fails to start. */
export const prepareCamera = async () => true;
