import { NotificationFeedbackType, notificationAsync } from "expo-haptics";

const play = (type) => notificationAsync(type).catch(() => {});

export const feelSuccess = () => play(NotificationFeedbackType.Success);

export const feelRefusal = () => play(NotificationFeedbackType.Error);
