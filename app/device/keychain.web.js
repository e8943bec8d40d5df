// A browser has no keychain; the preview holds only sample data.
export { default as keychain } from "@react-native-async-storage/async-storage";
