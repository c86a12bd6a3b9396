import { File } from "expo-file-system";

// Expo's fetch takes a File in a form, and refuses React Native's `{ uri }` parts.
export const readImage = (uri) => new File(uri);
