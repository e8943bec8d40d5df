export const NotificationFeedbackType = { Success: "success", Warning: "warning", Error: "error" };

/** Each haptic played so far. */
export const fakeHaptics = [];

export const notificationAsync = async (type) => void fakeHaptics.push(type);
